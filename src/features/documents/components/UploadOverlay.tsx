import { getDocumentScale } from '@inkhall/core/drawing/drawDocument';
import type { DocumentItem } from '@inkhall/core/protocol/boardItems';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { WorldLayer } from '../../canvas/components/WorldLayer';
import type { DocumentController } from '../board/documentController';
import { UploadCard } from './UploadCard';

/** Draws progress, Cancel and Retry over the cards of this phone's unfinished uploads. */
export function UploadOverlay({ documents }: { documents: DocumentController }): ReactElement[] {
  const items = useStore(documents.uploads.state, state => state.unfinishedItems);
  return items.map(item => <UploadLayer key={item.id} documents={documents} item={item} />);
}

function UploadLayer({
  documents,
  item,
}: {
  documents: DocumentController;
  item: DocumentItem;
}): ReactElement | null {
  const { canvas, editor, service, uploads } = documents;
  const status = useStore(
    service.uploadQueue.statusByAssetId,
    state => state[item.content.assetId],
  );
  const isDragged = useStore(canvas.state, state => state.hiddenItemIds.has(item.id));
  const canEdit = useStore(editor.state, state => state.canEdit);
  const cardScale = getDocumentScale(item);
  if (!status || status.uploadState === 'done' || isDragged || !canEdit || cardScale === 0) {
    return null;
  }
  // Android finds a button outside its parent's bounds from the last layout, which a change of
  // transform does not repeat. The key forces a layout when the item moves.
  const layoutKey = `${item.x},${item.y},${cardScale}`;
  return (
    <WorldLayer
      key={layoutKey}
      canvas={canvas}
      origin={{ x: item.x, y: item.y }}
      zoom={1 / cardScale}
    >
      <UploadCard
        item={item}
        status={status}
        onRetry={() => uploads.retryUpload(item)}
        onRemove={() => documents.removeDocument(item.id)}
      />
    </WorldLayer>
  );
}
