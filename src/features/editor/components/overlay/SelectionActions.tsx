import type { IconName } from '@inkhall/core/design/icons';
import type { ColorToken } from '@inkhall/core/design/themeColors';
import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../../shared/theme/tokens';
import { ActionSheet, type SheetAction } from '../../../../shared/ui/ActionSheet';
import { Icon } from '../../../../shared/ui/Icon';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { duplicateSelection } from '../../commands/duplicateSelection';
import {
  deleteSelection,
  reorderSelection,
  setSelectionLocked,
} from '../../commands/selectionCommands';
import { arrangeNotes } from '../../notes/arrangeNotes';
import { canHoldText } from '../../text/textDraft';
import type { Editor } from '../../types';

interface SelectionProps {
  editor: Editor;
  items: KnownItem[];
}

interface MenuButtonProps {
  icon: IconName;
  label: string;
  actions: SheetAction[];
}

function MenuButton({ icon, label, actions }: MenuButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsSheetVisible(true)} />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        actions={actions}
      />
    </>
  );
}

interface TrailingActionProps {
  icon: IconName;
  label: string;
  color: ColorToken;
  onPress: () => void;
}

function TrailingAction({ icon, label, color, onPress }: TrailingActionProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.divider} />
      <Touchable aria-label={label} onPress={onPress} style={styles.trailingAction}>
        <Icon name={icon} size={22} color={color} />
        <Text weight="semiBold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </>
  );
}

/** The one action that depends on what is selected: Arrange, Open document or Edit text. */
function ContentAction({ editor, items }: SelectionProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const onlyItem = items.length === 1 ? items[0] : undefined;
  if (onlyItem?.type === 'document') {
    return (
      <IconButton
        icon="open-in-new"
        label={t('selection.open')}
        onPress={() => editor.documentTaps.emit(onlyItem)}
      />
    );
  }
  if (onlyItem && canHoldText(onlyItem)) {
    return (
      <IconButton
        icon="edit"
        label={t('selection.edit')}
        onPress={() => editor.startTextEditing(onlyItem.id)}
      />
    );
  }
  if (items.filter(item => item.type === 'note').length < 2) {
    return null;
  }
  return (
    <MenuButton
      icon="grid-view"
      label={t('selection.arrange')}
      actions={[
        {
          icon: 'grid-view',
          label: t('selection.arrangeInGrid'),
          onPress: () => arrangeNotes(editor, 'grid'),
        },
        {
          icon: 'palette',
          label: t('selection.arrangeByColor'),
          onPress: () => arrangeNotes(editor, 'color'),
        },
      ]}
    />
  );
}

function DuplicateButton({ editor }: { editor: Editor }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <IconButton
      icon="content-copy"
      label={t('selection.duplicate')}
      onPress={() => duplicateSelection(editor)}
    />
  );
}

export function UnlockedActions({ editor, items }: SelectionProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <>
      <ContentAction editor={editor} items={items} />
      <DuplicateButton editor={editor} />
      <MenuButton
        icon="layers"
        label={t('selection.order')}
        actions={[
          {
            icon: 'flip-to-front',
            label: t('selection.bringToFront'),
            onPress: () => reorderSelection(editor, 'front'),
          },
          {
            icon: 'flip-to-back',
            label: t('selection.sendToBack'),
            onPress: () => reorderSelection(editor, 'back'),
          },
        ]}
      />
      <IconButton
        icon="lock"
        label={t('selection.lock')}
        onPress={() => setSelectionLocked(editor, true)}
      />
      <TrailingAction
        icon="delete"
        label={t('common:delete')}
        color="error"
        onPress={() => deleteSelection(editor)}
      />
    </>
  );
}

export function LockedActions({ editor }: { editor: Editor }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      <DuplicateButton editor={editor} />
      <TrailingAction
        icon="lock-open"
        label={t('selection.unlock')}
        color="primary"
        onPress={() => setSelectionLocked(editor, false)}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  divider: { width: 1, height: 24, marginHorizontal: 2, backgroundColor: colors.divider },
  trailingAction: {
    flexShrink: 1,
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
