import { getBoxCenter } from '@inkhall/core/geometry/boxes';
import type { Point } from '@inkhall/core/geometry/types';
import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import { IDENTITY_TRANSFORM } from '../../transforms/boxTransforms';
import { GroupTransform } from '../../transforms/GroupTransform';
import { snapAngle } from '../../transforms/snapping';
import type { Editor } from '../../types';
import type { Drag } from '../types';

function getPolarAngle(point: Point, center: Point): number {
  return Math.atan2(point.y - center.y, point.x - center.x);
}

export function startRotateDrag(editor: Editor, items: KnownItem[], downPoint: Point): Drag {
  const group = new GroupTransform(editor, items);
  const pivot = getBoxCenter(group.box);
  const { rotation } = group.box;
  return {
    kind: 'drag',
    hasEdgeScrolling: false,
    updateDrag({ worldPoint }) {
      const draggedAngle = getPolarAngle(worldPoint, pivot) - getPolarAngle(downPoint, pivot);
      const angle = snapAngle(rotation + draggedAngle) - rotation;
      group.previewTransform({ ...IDENTITY_TRANSFORM, pivot, angle });
    },
    commitDrag: () => group.commitTransform(),
  };
}
