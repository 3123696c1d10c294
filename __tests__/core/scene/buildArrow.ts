import type { Point } from '@inkhall/core/geometry/types';
import { getArrowFields, type ArrowItem } from '@inkhall/core/scene/arrows';
import { buildShape } from '../../support/factories';

export function buildArrow(
  start: Point,
  end: Point,
  attachments: { startItemId?: string; endItemId?: string } = {},
): ArrowItem {
  const { content, ...box } = getArrowFields(start, end);
  return { ...buildShape(box), content: { kind: 'arrow', ...content, ...attachments } };
}
