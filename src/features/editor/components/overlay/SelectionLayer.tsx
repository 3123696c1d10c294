import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSettledViewport } from '../../hooks/useSettledViewport';
import { getSelectionGeometry } from '../../selection/selectionGeometry';
import type { Editor } from '../../types';
import { ContextBar } from './ContextBar';
import { Outline, ScreenLayer } from './ScreenLayer';
import { SelectionHandle } from './SelectionHandle';

/** The outline, handles and context bar of the selection while no drag is in progress. */
export function SelectionLayer({ editor }: { editor: Editor }): ReactElement | null {
  const { canvas } = editor;
  const viewport = useSettledViewport(canvas);
  const isCameraMoving = useStore(canvas.state, state => state.isCameraMoving);
  const isDragging = useStore(editor.preview.state, state => state.feedback !== null);
  const items = useStore(editor.state, state => state.selectedItems);
  const geometry = useMemo(
    () => getSelectionGeometry(items, canvas.scene, viewport),
    [items, canvas, viewport],
  );
  if (geometry === null || isDragging) {
    return null;
  }

  const { outline, handles } = geometry;
  return (
    <>
      <ScreenLayer canvas={canvas} viewport={viewport}>
        {handles[0]?.kind !== 'arrowEnd' && <Outline box={outline} />}
        {!isCameraMoving &&
          handles.map((handle, index) => (
            <SelectionHandle key={index} handle={handle} rotation={outline.rotation} />
          ))}
      </ScreenLayer>
      {!isCameraMoving && (
        <ContextBar key={items[0].id} editor={editor} items={items} geometry={geometry} />
      )}
    </>
  );
}
