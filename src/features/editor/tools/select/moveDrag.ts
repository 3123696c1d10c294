import { getBoxBounds } from '@inkhall/core/geometry/boxes';
import type { Point } from '@inkhall/core/geometry/types';
import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import {
  IDENTITY_TRANSFORM,
  getOffset,
  transformBox,
  translatePoint,
} from '../../transforms/boxTransforms';
import { GroupTransform } from '../../transforms/GroupTransform';
import { SnapTargets } from '../../transforms/SnapTargets';
import type { Editor } from '../../types';
import type { Drag } from '../types';

export function startMoveDrag(editor: Editor, items: KnownItem[], downPoint: Point): Drag {
  const group = new GroupTransform(editor, items);
  const snapTargets = new SnapTargets(editor.canvas, group.itemIds);
  return {
    kind: 'drag',
    hasEdgeScrolling: true,
    updateDrag({ worldPoint }) {
      const offset = getOffset(downPoint, worldPoint);
      const movedBox = transformBox(group.box, { ...IDENTITY_TRANSFORM, offset });
      const { correction, guides } = snapTargets.findSnap(getBoxBounds(movedBox));
      group.previewTransform({ ...IDENTITY_TRANSFORM, offset: translatePoint(offset, correction) });
      editor.preview.showFeedback({ guides });
    },
    commitDrag: () => group.commitTransform(),
  };
}
