import { useStore } from 'zustand';
import type { DocumentController } from '../board/documentController';

/** Returns false while the server is out of reach, because an upload cannot be queued. */
export function useCanInsertDocument(documents: DocumentController): boolean {
  return useStore(documents.state, state => state.isOnline);
}
