import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import type { ButtonProps } from '../../../shared/ui/Button';
import { StatusView } from '../../../shared/ui/StatusView';
import { canWriteProject } from '../../sync/canWriteProject';
import { useViewerAction } from '../hooks/useViewerAction';
import type { ViewerProps } from '../viewer/types';
import type { ViewerFailure } from '../viewer/viewerSource';

const PRESENTATION_BY_FAILURE = {
  uploading: { icon: 'cloud-upload', tone: 'info', remedy: 'none' },
  uploadFailed: { icon: 'error', tone: 'error', remedy: 'none' },
  noPreview: { icon: 'visibility-off', tone: 'neutral', remedy: 'anotherApp' },
  damaged: { icon: 'broken-image', tone: 'error', remedy: 'anotherApp' },
  missing: { icon: 'search-off', tone: 'neutral', remedy: 'none' },
  offline: { icon: 'cloud-off', tone: 'warning', remedy: 'retry' },
  download: { icon: 'error', tone: 'error', remedy: 'retry' },
  storage: { icon: 'error', tone: 'error', remedy: 'retry' },
} as const;

interface ViewerFailureViewProps extends ViewerProps {
  failure: ViewerFailure;
  onRetry?: () => unknown;
}

export function ViewerFailureView({
  documents,
  item,
  failure,
  onRetry,
}: ViewerFailureViewProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const hasNetwork = useHasNetwork();
  const canExportFiles = useStore(documents.session.state, canWriteProject);
  const sharing = useViewerAction(
    signal => documents.shareDocument(item, signal),
    t('viewer.shareFailed'),
  );
  const shownFailure = failure === 'download' && !hasNetwork ? 'offline' : failure;
  const { icon, tone, remedy } = PRESENTATION_BY_FAILURE[shownFailure];

  function getAction(): ButtonProps | undefined {
    if (remedy === 'retry' && onRetry) {
      return { label: t('common:tryAgain'), icon: 'refresh', onPress: onRetry };
    }
    if (remedy === 'anotherApp' && canExportFiles) {
      return {
        label: t('viewer.openInAnotherApp'),
        icon: 'open-in-new',
        isLoading: sharing.isRunning,
        onPress: sharing.startAction,
      };
    }
    return undefined;
  }

  return (
    <StatusView
      icon={icon}
      tone={tone}
      title={t(`failure.${shownFailure}.title`)}
      message={t(`failure.${shownFailure}.message`)}
      action={getAction()}
    />
  );
}
