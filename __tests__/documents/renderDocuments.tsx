import { DocumentNotices } from '../../src/features/documents/components/DocumentNotices';
import { DocumentViewer } from '../../src/features/documents/components/DocumentViewer';
import { UploadOverlay } from '../../src/features/documents/components/UploadOverlay';
import { DocumentServiceProvider } from '../../src/features/documents/documentService';
import { renderWithProviders } from '../support/renderWithProviders';

/** Renders the feature's components for a phone of `openTestDocuments`. */
export function renderDocuments({ documents, deviceState }) {
  renderWithProviders(
    <DocumentServiceProvider value={documents.service}>
      <UploadOverlay documents={documents} />
      <DocumentNotices documents={documents} />
      <DocumentViewer documents={documents} />
    </DocumentServiceProvider>,
    { deviceState },
  );
}
