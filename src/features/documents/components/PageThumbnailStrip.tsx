import { range } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useCachedImageUri } from '../hooks/useCachedImageUri';

const THUMBNAIL_WIDTH = 46;
const THUMBNAIL_HEIGHT = 62;
const THUMBNAIL_MARGIN = 5;
const CELL_WIDTH = THUMBNAIL_WIDTH + 2 * THUMBNAIL_MARGIN;
const STRIP_PADDING = 11;

interface PageThumbnailStripProps {
  pageNumber: number;
  pageCount: number;
  /** Returns null when the server has no image of the page; its number is shown instead. */
  getThumbnailUrl: (pageNumber: number) => string | null;
  onPageSelect: (pageNumber: number) => void;
}

interface PageThumbnailProps {
  pageNumber: number;
  url: string | null;
  isSelected: boolean;
  onPress: () => void;
}

export function PageThumbnailStrip({
  pageNumber,
  pageCount,
  getThumbnailUrl,
  onPageSelect,
}: PageThumbnailStripProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlatList<number>>(null);
  const isMotionReduced = useReducedMotion();
  const [listWidth, setListWidth] = useState(0);
  const pageNumbers = useMemo(() => range(1, pageCount + 1), [pageCount]);

  useEffect(() => {
    if (listWidth > 0) {
      const index = pageNumber - 1;
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
    }
  }, [pageNumber, listWidth, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pageNumbers}
      keyExtractor={String}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_pageNumbers, index) => ({
        index,
        length: CELL_WIDTH,
        offset: STRIP_PADDING + index * CELL_WIDTH,
      })}
      renderItem={({ item }) => (
        <PageThumbnail
          pageNumber={item}
          url={getThumbnailUrl(item)}
          isSelected={item === pageNumber}
          onPress={() => onPageSelect(item)}
        />
      )}
      onLayout={event => setListWidth(event.nativeEvent.layout.width)}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

function PageThumbnail({ pageNumber, url, isSelected, onPress }: PageThumbnailProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const uri = useCachedImageUri(url);
  return (
    <Touchable
      aria-label={t('viewer.page', { pageNumber })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}
    >
      {uri === null ? (
        <Text
          variant="caption"
          color={isSelected ? 'primary' : 'foregroundSubtle'}
          numberOfLines={1}
        >
          {pageNumber}
        </Text>
      ) : (
        <Image source={{ uri }} resizeMode="contain" style={styles.image} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  list: { flexGrow: 0 },
  listContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: STRIP_PADDING },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    marginHorizontal: THUMBNAIL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.sm,
    backgroundColor: colors.insetBackground,
  },
  selectedThumbnail: { borderWidth: 2, borderColor: colors.primary },
  image: { width: '100%', height: '100%' },
}));
