import { getPointsBounds } from '@inkhall/core/geometry/bounds';
import type { Point } from '@inkhall/core/geometry/types';
import { findItemsInArea } from '@inkhall/core/scene/hitTesting';
import { isEditableItem } from '../../items/itemQueries';
import type { Editor } from '../../types';
import type { Drag } from '../types';

/** Selects the unlocked, supported items that the dragged rectangle touches. */
export function startAreaDrag(editor: Editor, downPoint: Point): Drag {
  let selectionArea = getPointsBounds([downPoint]);
  return {
    kind: 'drag',
    hasEdgeScrolling: true,
    updateDrag({ worldPoint }) {
      selectionArea = getPointsBounds([downPoint, worldPoint]);
      editor.preview.showFeedback({ selectionArea });
    },
    commitDrag() {
      const items = findItemsInArea(editor.canvas.scene, selectionArea).filter(isEditableItem);
      editor.selectItems(items.map(item => item.id));
    },
  };
}
