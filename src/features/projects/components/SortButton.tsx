import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { Icon } from '../../../shared/ui/Icon';
import { OptionSheet } from '../../../shared/ui/OptionSheet';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { SortOrder } from '../list/projectIndex';

interface SortButtonProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortButton({ sortOrder, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const orderLabel = t(`sort.${sortOrder}`);
  return (
    <>
      <Touchable
        aria-label={t('sort.buttonLabel', { orderLabel })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="swap-vert" size={18} color="foregroundSubtle" />
        <Text weight="medium">{orderLabel}</Text>
      </Touchable>
      <OptionSheet<SortOrder>
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('sort.title')}
        options={[
          {
            value: 'edited',
            icon: 'schedule',
            label: t('sort.edited'),
            description: t('sort.editedDescription'),
          },
          {
            value: 'name',
            icon: 'sort-by-alpha',
            label: t('sort.name'),
            description: t('sort.nameDescription'),
          },
        ]}
        value={sortOrder}
        onChange={onChange}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.md,
  },
}));
