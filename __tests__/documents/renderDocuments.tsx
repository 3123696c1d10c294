import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DocumentNotices } from '../../src/features/documents/components/DocumentNotices';
import { DocumentViewer } from '../../src/features/documents/components/DocumentViewer';
import { UploadOverlay } from '../../src/features/documents/components/UploadOverlay';
import { DocumentServiceProvider } from '../../src/features/documents/documentService';
import { createI18n } from '../../src/i18n/createI18n';
import { DeviceStateProvider } from '../../src/shared/platform/deviceState';
import { ThemeProvider } from '../../src/shared/theme/ThemeProvider';
import { ModalQueueProvider, createModalQueue } from '../../src/shared/ui/modalQueue';
import { ToastsProvider, createToasts } from '../../src/shared/ui/toasts';

/** Renders the feature's components for a phone of `openTestDocuments`. */
export function renderDocuments({ documents, deviceState, logger }) {
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <I18nextProvider i18n={createI18n('en', logger)}>
        <ThemeProvider appearance="light">
          <QueryClientProvider client={queryClient}>
            <DeviceStateProvider value={deviceState}>
              <ModalQueueProvider value={createModalQueue()}>
                <ToastsProvider value={createToasts()}>
                  <DocumentServiceProvider value={documents.service}>
                    <UploadOverlay documents={documents} />
                    <DocumentNotices documents={documents} />
                    <DocumentViewer documents={documents} />
                  </DocumentServiceProvider>
                </ToastsProvider>
              </ModalQueueProvider>
            </DeviceStateProvider>
          </QueryClientProvider>
        </ThemeProvider>
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
}
