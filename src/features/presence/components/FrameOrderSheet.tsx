import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { PresenceProps } from '../createPresenceController';
import { FrameThumbnail } from './FrameThumbnail';

const THUMBNAIL_SIZE = { width: 64, height: 52 };
/** A longer list fills the screen, and is virtualised. */
const MAX_INLINE_ROWS = 10;

interface FrameOrderSheetProps extends PresenceProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Lists the frames for reordering. A tap on one shows it. */
export function FrameOrderSheet({
  presence,
  isVisible,
  onClose,
}: FrameOrderSheetProps): ReactElement {
  const { t } = useTranslation(['presence', 'common']);
  const styles = useStyles();
  const { canvas, frameNavigator } = presence;
  const { frames, currentIndex } = useStore(frameNavigator.state);
  const isLongList = frames.length > MAX_INLINE_ROWS;

  function renderFrame(frame: FrameItem, index: number): ReactElement {
    const title = frame.content.title || t('frames.untitled');
    const isCurrent = index === currentIndex;
    const handleShow = (): void => {
      frameNavigator.showFrame(index);
      onClose();
    };
    return (
      <View key={frame.id} style={styles.row}>
        <Touchable
          aria-label={t('frames.show', { title })}
          aria-selected={isCurrent}
          onPress={handleShow}
          style={styles.summary}
        >
          <FrameThumbnail
            canvas={canvas}
            frame={frame}
            size={THUMBNAIL_SIZE}
            isCurrent={isCurrent}
          />
          <View style={styles.labels}>
            <Text variant="bodyLarge" weight="medium" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="footnote" color="foregroundSubtle">
              {t('frames.position', { position: index + 1, frameCount: frames.length })}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="arrow-upward"
          label={t('frames.moveEarlier', { title })}
          isDisabled={index === 0}
          onPress={() => frameNavigator.moveFrame(index, index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          label={t('frames.moveLater', { title })}
          isDisabled={index === frames.length - 1}
          onPress={() => frameNavigator.moveFrame(index, index + 1)}
        />
      </View>
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('frames.orderTitle')}
      trailingAction={{ label: t('common:done'), onPress: onClose }}
      isFullHeight={isLongList}
    >
      {isLongList ? (
        <FlatList
          data={frames}
          renderItem={({ item, index }) => renderFrame(item, index)}
          windowSize={3}
        />
      ) : (
        frames.map(renderFrame)
      )}
    </BottomSheet>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
}));
