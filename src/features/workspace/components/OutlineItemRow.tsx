import type { IconName } from '@inkhall/core/design/icons';
import { getNoteColor } from '@inkhall/core/drawing/itemColors';
import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Icon } from '../../../shared/ui/Icon';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { getOutlineText, type OutlineItem } from '../outline/buildOutline';

const ICONS_BY_TYPE = {
  frame: 'grid-3x3',
  text: 'title',
  shape: 'shapes',
  document: 'description',
} satisfies Record<string, IconName>;

interface OutlineItemRowProps {
  item: FrameItem | OutlineItem;
  canEdit: boolean;
  onReveal: (item: FrameItem | OutlineItem) => void;
  /** Opens a document, or edits the text of any other item. */
  onOpen: (item: FrameItem | OutlineItem) => void;
}

export const OutlineItemRow = memo(function OutlineItemRowView({
  item,
  canEdit,
  onReveal,
  onOpen,
}: OutlineItemRowProps): ReactElement {
  const { t } = useTranslation(['workspace', 'documents']);
  const styles = useStyles();
  const isFrame = item.type === 'frame';
  const isDocument = item.type === 'document';
  const text =
    getOutlineText(item).trim() || t(isFrame ? 'outline.untitledFrame' : 'outline.noText');
  const pageNumber = isDocument ? item.content.pageNumber : null;
  const authorName = item.type === 'note' ? item.createdByName : null;
  const detail = pageNumber ? t('documents:viewer.page', { pageNumber }) : authorName;
  const canOpen = isDocument || (canEdit && !item.style.locked);

  return (
    <View style={[styles.row, isFrame && styles.frameRow]}>
      <Touchable
        aria-label={compact([t(`outline.types.${item.type}`), text, detail]).join(', ')}
        accessibilityHint={t('find.revealHint')}
        onPress={() => onReveal(item)}
        style={styles.summary}
      >
        {item.type === 'note' ? (
          <View style={[styles.noteSwatch, { backgroundColor: getNoteColor(item) }]} />
        ) : (
          <Icon name={ICONS_BY_TYPE[item.type]} size={22} color="foregroundSubtle" />
        )}
        <View style={styles.labels}>
          <Text weight={isFrame ? 'semiBold' : 'regular'} numberOfLines={2}>
            {text}
          </Text>
          {detail ? (
            <Text variant="footnote" color="foregroundSubtle" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {canOpen && (
        <IconButton
          icon={isDocument ? 'open-in-new' : 'edit'}
          iconSize={20}
          color="foregroundSubtle"
          label={t(isDocument ? 'find.open' : 'find.edit', { text })}
          onPress={() => onOpen(item)}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  frameRow: { backgroundColor: colors.screenBackground },
  summary: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  noteSwatch: { width: 22, height: 22, borderRadius: 3 },
  labels: { flex: 1 },
}));
