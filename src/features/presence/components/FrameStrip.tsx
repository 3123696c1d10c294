import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { PresenceProps } from '../createPresenceController';
import { FrameThumbnail } from './FrameThumbnail';

const THUMBNAIL_SIZE = { width: 83, height: 72 };
const CELL_PADDING = 4;
const CELL_WIDTH = THUMBNAIL_SIZE.width + 2 * CELL_PADDING;
const STRIP_PADDING = 12;

/** The presenter's row of frame thumbnails, which scrolls to keep the current one in view. */
export function FrameStrip({ presence }: PresenceProps): ReactElement {
  const { t } = useTranslation('presence');
  const { canvas, frameNavigator } = presence;
  const { frames, currentIndex } = useStore(frameNavigator.state);
  const listRef = useRef<FlatList<FrameItem>>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (currentIndex >= 0) {
      listRef.current?.scrollToIndex({
        index: currentIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }, [currentIndex, isMotionReduced]);

  function renderFrame(frame: FrameItem, index: number): ReactElement {
    const title = frame.content.title || t('frames.untitled');
    const isCurrent = index === currentIndex;
    return (
      <Touchable
        aria-label={title}
        aria-selected={isCurrent}
        onPress={() => frameNavigator.showFrame(index)}
        style={styles.cell}
      >
        <FrameThumbnail canvas={canvas} frame={frame} size={THUMBNAIL_SIZE} isCurrent={isCurrent} />
        <Text
          variant="caption"
          weight={isCurrent ? 'semiBold' : 'medium'}
          color={isCurrent ? 'primary' : 'foregroundSubtle'}
          align="center"
          numberOfLines={1}
        >
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={frames}
      renderItem={({ item, index }) => renderFrame(item, index)}
      getItemLayout={(_, index) => ({
        index,
        length: CELL_WIDTH,
        offset: STRIP_PADDING + index * CELL_WIDTH,
      })}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: STRIP_PADDING },
  cell: { width: CELL_WIDTH, gap: 6, paddingHorizontal: CELL_PADDING, paddingBottom: 6 },
});
