import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';

export interface SheetAction extends ListRowProps {
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  header?: ReactNode;
  actions: SheetAction[];
}

/** A list of actions and Cancel. Choosing an action calls `onClose`, then the action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { onClose } = sheetProps;
  return (
    <BottomSheet
      {...sheetProps}
      footer={<Button variant="secondary" label={t('cancel')} onPress={onClose} />}
    >
      {actions.map(action => (
        <ListRow
          key={action.label}
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
