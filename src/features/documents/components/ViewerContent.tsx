import { isOfficeDocument } from '@inkhall/core/documents/documentTypes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { Button } from '../../../shared/ui/Button';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { StatusView } from '../../../shared/ui/StatusView';
import { useFileDownload } from '../hooks/useFileDownload';
import type { ViewerProps } from '../viewer/types';
import {
  classifyDownloadError,
  selectViewerSource,
  type ViewerSource,
} from '../viewer/viewerSource';
import { PdfPages } from './PdfPages';
import { ViewerFailureView } from './ViewerFailureView';

export function ViewerContent({ documents, item }: ViewerProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { account, platform } = documents.service;
  // A web view has no pages to step through or add to the board. The PDF rendition has.
  const [isPageModeRequested, setIsPageModeRequested] = useState(Boolean(item.content.pageNumber));
  const hasPdfRenditions = account.hasFeature('assetPreviews');
  const source = selectViewerSource(documents.session.projectId, item.content, {
    canUseWebView: platform.canRenderOfficeFiles && !(isPageModeRequested && hasPdfRenditions),
    hasPdfRenditions,
  });
  const { mimeType, pageCount, uploadState } = item.content;
  if (uploadState !== 'done') {
    const failure = uploadState === 'failed' ? 'uploadFailed' : 'uploading';
    return <ViewerFailureView documents={documents} item={item} failure={failure} />;
  }
  if (source === null) {
    return <ViewerFailureView documents={documents} item={item} failure="noPreview" />;
  }

  const canShowPages =
    source.renderer === 'webView' &&
    isOfficeDocument(mimeType) &&
    hasPdfRenditions &&
    Boolean(pageCount);
  return (
    <>
      <DownloadedFile key={source.file.url} documents={documents} item={item} source={source} />
      {canShowPages && (
        <View style={styles.footer}>
          <Button
            variant="link"
            icon="grid-view"
            label={t('viewer.showPages')}
            onPress={() => setIsPageModeRequested(true)}
          />
        </View>
      )}
    </>
  );
}

function DownloadedFile({
  source,
  ...viewerProps
}: ViewerProps & { source: ViewerSource }): ReactElement {
  const styles = useStyles();
  const { FileWebView } = viewerProps.documents.service.platform;
  const { query, progress } = useFileDownload(source.file);
  const [isDamaged, setIsDamaged] = useState(false);
  const handleDamagedFile = (): void => setIsDamaged(true);

  if (query.isPending) {
    return <DownloadProgress progress={progress} />;
  }
  if (query.isError) {
    const failure = classifyDownloadError(query.error);
    return <ViewerFailureView {...viewerProps} failure={failure} onRetry={query.refetch} />;
  }
  if (isDamaged) {
    return <ViewerFailureView {...viewerProps} failure="damaged" />;
  }
  if (source.renderer === 'pdf') {
    return <PdfPages {...viewerProps} path={query.data} onDamagedFile={handleDamagedFile} />;
  }
  return (
    <View style={styles.webViewArea}>
      <FileWebView path={query.data} onError={handleDamagedFile} />
    </View>
  );
}

function DownloadProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  if (progress === 0) {
    const spinner = <ActivityIndicator aria-hidden size="large" color={colors.primary} />;
    return <StatusView illustration={spinner} title={t('viewer.opening')} />;
  }
  return (
    <StatusView icon="download" tone="info" title={t('viewer.downloading')}>
      <ProgressBar progress={progress} label={t('viewer.downloading')} />
    </StatusView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  webViewArea: { flex: 1, backgroundColor: colors.insetBackground },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
}));
