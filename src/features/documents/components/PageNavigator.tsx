import { MIN_PAGE_IMAGE_WIDTH } from '@inkhall/core/documents/pageImages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { useToasts } from '../../../shared/ui/toasts';
import { getPageImageFile } from '../api/assetFiles';
import { useViewerAction } from '../hooks/useViewerAction';
import type { ViewerProps } from '../viewer/types';
import { PageThumbnailStrip } from './PageThumbnailStrip';

/** In a lower window, such as a phone in landscape, the controls share one row. */
const MIN_STACKED_WINDOW_HEIGHT = 480;

interface PageNavigatorProps extends ViewerProps {
  pageNumber: number;
  pageCount: number;
  hasPageImages: boolean;
  onPageSelect: (pageNumber: number) => void;
}

export function PageNavigator(props: PageNavigatorProps): ReactElement {
  const { documents, item, pageNumber, pageCount, hasPageImages, onPageSelect } = props;
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  const canEdit = useStore(documents.editor.state, state => state.canEdit);
  const positionText = t('viewer.pagePosition', { pageNumber, pageCount });
  useAnnouncement(positionText);

  function getThumbnailUrl(thumbnailPageNumber: number): string | null {
    const { projectId } = documents.session;
    return hasPageImages
      ? getPageImageFile(projectId, item.content, thumbnailPageNumber, MIN_PAGE_IMAGE_WIDTH).url
      : null;
  }

  return (
    <View style={styles.navigator}>
      {isStacked && pageCount > 1 && (
        <PageThumbnailStrip
          pageNumber={pageNumber}
          pageCount={pageCount}
          getThumbnailUrl={getThumbnailUrl}
          onPageSelect={onPageSelect}
        />
      )}
      <View style={[styles.controls, !isStacked && styles.inlineControls]}>
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            label={t('viewer.previousPage')}
            isDisabled={pageNumber <= 1}
            onPress={() => onPageSelect(pageNumber - 1)}
            style={styles.stepButton}
          />
          <Text weight="medium" align="center" style={styles.position}>
            {positionText}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('viewer.nextPage')}
            isDisabled={pageNumber >= pageCount}
            onPress={() => onPageSelect(pageNumber + 1)}
            style={styles.stepButton}
          />
        </View>
        {canEdit && hasPageImages && (
          <AddPageButton documents={documents} item={item} pageNumber={pageNumber} />
        )}
      </View>
    </View>
  );
}

function AddPageButton({
  documents,
  item,
  pageNumber,
}: ViewerProps & { pageNumber: number }): ReactElement {
  const { t } = useTranslation('documents');
  const toasts = useToasts();
  const { startAction, isRunning } = useViewerAction(async signal => {
    if (await documents.addPageToBoard(item, pageNumber, signal)) {
      toasts.showToast({ message: t('viewer.pageAdded', { pageNumber }), isSuccess: true });
    }
  }, t('viewer.addPageFailed'));

  return (
    <Button
      variant="secondary"
      isCompact
      icon="add-to-photos"
      label={t('viewer.addPage')}
      isLoading={isRunning}
      onPress={startAction}
    />
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  navigator: {
    gap: spacing.sm,
    paddingTop: 14,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md },
  inlineControls: { flexDirection: 'row' },
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  stepButton: { borderWidth: 1, borderColor: colors.divider },
  position: { flex: 1, fontVariant: ['tabular-nums'] },
}));
