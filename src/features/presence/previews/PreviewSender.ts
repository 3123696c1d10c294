import type { StrokePoint } from '@inkhall/core/protocol/boardItems';
import { PREVIEWS_PER_SECOND } from '@inkhall/core/protocol/realtime';
import { round, throttle } from 'es-toolkit';
import type { DraftStroke } from '../../editor/types';
import { roundCoordinate } from '../peers/roundCoordinate';
import type { PresenceDependencies } from '../types';

const PREVIEW_INTERVAL_MS = 1000 / PREVIEWS_PER_SECOND;
/** Keeps a frame far below MAX_SOCKET_FRAME_BYTES. */
const MAX_POINTS_PER_MESSAGE = 500;
const PRESSURE_DECIMALS = 2;

/** A pen stroke or a laser trail. Its owner appends to `points`. */
export type PreviewStroke = DraftStroke & { isLaser?: boolean };

/** Sends the new points of the stroke that this user is drawing. */
export class PreviewSender {
  private readonly requestSend = throttle(() => this.sendNewPoints(), PREVIEW_INTERVAL_MS);
  private stroke: PreviewStroke | null = null;
  private sentPointCount = 0;

  constructor(private readonly dependencies: Pick<PresenceDependencies, 'canvas' | 'session'>) {}

  extendStroke(stroke: PreviewStroke): void {
    if (stroke.itemId !== this.stroke?.itemId) {
      this.requestSend.flush();
      this.sentPointCount = 0;
    }
    this.stroke = stroke;
    this.requestSend();
  }

  cancelStroke(itemId: string): void {
    if (itemId === this.stroke?.itemId) {
      this.stroke = null;
      this.dependencies.session.sendMessage({ type: 'stroke_cancel', itemId });
    }
  }

  dispose(): void {
    this.requestSend.cancel();
  }

  private sendNewPoints(): void {
    const { stroke, sentPointCount: startIndex } = this;
    if (!stroke || startIndex >= stroke.points.length) {
      return;
    }
    const { canvas, session } = this.dependencies;
    const { zoom } = canvas.getCamera();
    const points = stroke.points
      .slice(startIndex, startIndex + MAX_POINTS_PER_MESSAGE)
      .map(([x, y, pressure]): StrokePoint => [
        roundCoordinate(x, zoom),
        roundCoordinate(y, zoom),
        round(pressure, PRESSURE_DECIMALS),
      ]);
    session.sendMessage({ ...stroke, type: 'stroke_preview', startIndex, points });
    this.sentPointCount += points.length;
    if (this.sentPointCount < stroke.points.length) {
      this.requestSend();
    }
  }
}
