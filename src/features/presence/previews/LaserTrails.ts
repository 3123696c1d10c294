import type { Point } from '@inkhall/core/geometry/types';
import type { StrokePoint } from '@inkhall/core/protocol/boardItems';
import type { ProjectSession } from '../../sync/types';
import { ExpiringRecords } from './ExpiringRecords';

export const LASER_POINT_LIFETIME_MS = 1_400;
const MAX_TRAILS = 4;
const MAX_TRAIL_POINTS = 200;

export type LaserPoint = Point & { addedAtMs: number };

/** The visible part of this user's and other people's laser strokes. Nothing here is saved. */
export class LaserTrails {
  readonly records = new ExpiringRecords<LaserPoint[]>(LASER_POINT_LIFETIME_MS, MAX_TRAILS);

  private readonly unsubscribe: () => void;

  constructor(session: ProjectSession) {
    this.unsubscribe = session.serverMessages.subscribe(message => {
      if (message.type === 'stroke_preview' && message.isLaser) {
        this.extendTrail(message.itemId, message.points);
      } else if (message.type === 'stroke_cancel') {
        this.records.removeValue(message.itemId);
      }
    });
  }

  extendTrail(trailId: string, newPoints: StrokePoint[]): void {
    const nowMs = performance.now();
    const points = (this.records.getValue(trailId) ?? [])
      .filter(point => nowMs - point.addedAtMs < LASER_POINT_LIFETIME_MS)
      .concat(newPoints.map(([x, y]) => ({ x, y, addedAtMs: nowMs })));
    this.records.setValue(trailId, points.slice(-MAX_TRAIL_POINTS));
  }

  dispose(): void {
    this.unsubscribe();
    this.records.removeWhere(() => true);
  }
}
