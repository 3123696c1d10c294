import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CanvasView } from '../../canvas/components/CanvasView';
import { DocumentViewer } from '../../documents/components/DocumentViewer';
import { UploadOverlay } from '../../documents/components/UploadOverlay';
import { useCanInsertDocument } from '../../documents/hooks/useCanInsertDocument';
import { EditorControls } from '../../editor/components/EditorControls';
import { EditorOverlay } from '../../editor/components/EditorOverlay';
import { PresenceOverlay } from '../../presence/components/PresenceOverlay';
import { PresentationBar } from '../../presence/components/PresentationBar';
import { PresenterPanel } from '../../presence/components/PresenterPanel';
import { usePresenceMode } from '../../presence/hooks/usePresenceMode';
import type { Workspace } from '../openWorkspace';
import { LoadStatusOverlay } from './LoadStatusOverlay';
import { NoticeColumn } from './NoticeColumn';
import { TopBar } from './TopBar';

export function WorkspaceContent({ workspace }: { workspace: Workspace }): ReactElement {
  const { session, canvas, editor, presence, documents } = workspace;
  const presenceMode = usePresenceMode(presence);
  const canInsertDocument = useCanInsertDocument(documents);

  return (
    <>
      {presenceMode === 'idle' ? (
        <TopBar workspace={workspace} />
      ) : (
        <PresentationBar presence={presence} />
      )}
      <View style={styles.canvasArea}>
        <CanvasView canvas={canvas}>
          <UploadOverlay documents={documents} />
          <PresenceOverlay presence={presence} />
          <EditorOverlay editor={editor} />
        </CanvasView>
        {presenceMode === 'idle' && (
          <EditorControls
            editor={editor}
            isInsertDocumentAvailable={canInsertDocument}
            onInsertDocument={() => documents.insertDocument()}
          />
        )}
        <LoadStatusOverlay session={session} />
        <NoticeColumn workspace={workspace} />
      </View>
      {presenceMode === 'presenting' && <PresenterPanel presence={presence} />}
      <DocumentViewer documents={documents} />
    </>
  );
}

const styles = StyleSheet.create({ canvasArea: { flex: 1, overflow: 'hidden' } });
