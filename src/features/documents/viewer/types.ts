import type { DocumentItem } from '@inkhall/core/protocol/boardItems';
import type { DocumentController } from '../board/documentController';

/** The props that every part of the viewer shares. */
export interface ViewerProps {
  documents: DocumentController;
  item: DocumentItem;
}
