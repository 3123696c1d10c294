import { MAX_FILE_BYTES } from '@inkhall/core/protocol/limits';
import { formatByteSize } from '@inkhall/core/text/formatByteSize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../shared/ui/Banner';
import type { DocumentController } from '../board/documentController';

/** The banner that says why Insert document added nothing. */
export function DocumentNotices({
  documents,
}: {
  documents: DocumentController;
}): ReactElement | null {
  const { t, i18n } = useTranslation('documents');
  const notice = useStore(documents.state, state => state.notice);
  const { platform, logger } = documents.service;
  const handleDismiss = (): void => documents.dismissNotice();

  function handleOpenSettings(): void {
    documents.dismissNotice();
    platform
      .openSystemSettings()
      .catch((error: unknown) => logger.logError('Opening the system settings failed', error));
  }

  if (notice === null) {
    return null;
  }
  switch (notice.reason) {
    case 'offline':
      return (
        <Banner
          tone="warning"
          icon="cloud-off"
          message={t('notice.offline')}
          onDismiss={handleDismiss}
        />
      );
    case 'accessDenied':
      return (
        <Banner
          tone="info"
          icon="info"
          message={t('notice.accessDenied')}
          actions={[{ label: t('notice.openSettings'), onPress: handleOpenSettings }]}
          onDismiss={handleDismiss}
        />
      );
    case 'tooLarge': {
      const message = t('notice.tooLarge', {
        size: formatByteSize(notice.sizeBytes, i18n.language),
        limit: formatByteSize(MAX_FILE_BYTES, i18n.language),
      });
      return <Banner tone="error" icon="error" message={message} onDismiss={handleDismiss} />;
    }
    default: {
      const message = t(`notice.${notice.reason}`);
      return <Banner tone="error" icon="error" message={message} onDismiss={handleDismiss} />;
    }
  }
}
