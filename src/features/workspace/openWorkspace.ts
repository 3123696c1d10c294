import type { Preferences } from '../../shared/preferences/preferences';
import { createCanvasController } from '../canvas/createCanvasController';
import type { CanvasController } from '../canvas/types';
import {
  createDocumentController,
  type DocumentController,
} from '../documents/board/documentController';
import type { DocumentService } from '../documents/documentService';
import { createEditor } from '../editor/createEditor';
import type { Editor } from '../editor/types';
import {
  createPresenceController,
  type PresenceController,
} from '../presence/createPresenceController';
import type { ProjectSession } from '../sync/types';

/** The controllers of one open project. */
export interface Workspace {
  session: ProjectSession;
  canvas: CanvasController;
  editor: Editor;
  presence: PresenceController;
  documents: DocumentController;
  stop(): void;
}

export async function openWorkspace(
  projectId: string,
  documentService: DocumentService,
  preferences: Preferences,
): Promise<Workspace> {
  const { syncEngine, account, deviceState } = documentService;
  const session = await syncEngine.openProject(projectId);
  const canvas = createCanvasController({ session });
  const editor = createEditor({ session, canvas, account, preferences });
  const presence = createPresenceController({ session, canvas, editor, account, deviceState });
  const documents = createDocumentController({ session, canvas, editor, service: documentService });

  return {
    session,
    canvas,
    editor,
    presence,
    documents,
    stop() {
      documents.dispose();
      presence.dispose();
      editor.dispose();
      canvas.dispose();
      session.close();
    },
  };
}
