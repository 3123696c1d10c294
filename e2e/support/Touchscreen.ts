import { interpolatePoint } from '@inkhall/core/geometry/points';
import type { Point } from '@inkhall/core/geometry/types';
import type { CDPSession } from '@playwright/test';

const DEFAULT_STEP_COUNT = 8;

/** Sends real touch events. Points are in viewport coordinates, one for each finger. */
export class Touchscreen {
  private points: Point[] = [];

  constructor(private readonly devtools: CDPSession) {}

  pressFingers(points: Point[]): Promise<void> {
    return this.dispatchTouch('touchStart', points);
  }

  async moveFingers(endPoints: Point[], stepCount = DEFAULT_STEP_COUNT): Promise<void> {
    const startPoints = this.points;
    for (let step = 1; step <= stepCount; step++) {
      await this.dispatchTouch(
        'touchMove',
        endPoints.map((end, index) => interpolatePoint(startPoints[index], end, step / stepCount)),
      );
    }
  }

  releaseFingers(): Promise<void> {
    return this.dispatchTouch('touchEnd', []);
  }

  async tapPoint(point: Point): Promise<void> {
    // Sent together, so that a busy machine cannot stretch the tap into a long press.
    await Promise.all([this.pressFingers([point]), this.releaseFingers()]);
  }

  async doubleTapPoint(point: Point): Promise<void> {
    await Promise.all([this.tapPoint(point), this.tapPoint(point)]);
  }

  async dragFinger(startPoint: Point, ...pathPoints: Point[]): Promise<void> {
    await this.pressFingers([startPoint]);
    for (const point of pathPoints) {
      await this.moveFingers([point]);
    }
    await this.releaseFingers();
  }

  /** Spreads two fingers by `scale` while their midpoint moves from `startCenter` to `endCenter`. */
  async pinchFingers(startCenter: Point, scale: number, endCenter = startCenter): Promise<void> {
    const getFingerPair = ({ x, y }: Point, offset: number): Point[] => [
      { x: x - offset, y },
      { x: x + offset, y },
    ];
    await this.pressFingers(getFingerPair(startCenter, 50));
    await this.moveFingers(getFingerPair(endCenter, 50 * scale));
    await this.releaseFingers();
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    this.points = points;
    await this.devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }
}
