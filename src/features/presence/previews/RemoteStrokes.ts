import { PRESENCE_TIMEOUT_MS, type ServerMessage } from '@inkhall/core/protocol/realtime';
import type { PresenceDependencies } from '../types';
import { ExpiringRecords } from './ExpiringRecords';

/** Bound what a faulty client can make this phone hold and draw. */
export const MAX_REMOTE_STROKES = 32;
export const MAX_REMOTE_STROKE_POINTS = 8_000;

/** A `stroke_preview` whose `points` are all those received so far. */
export type RemoteStroke = Extract<ServerMessage, { type: 'stroke_preview' }>;

/** The strokes that other people are drawing, until the tiles show them as saved items. */
export class RemoteStrokes {
  readonly records = new ExpiringRecords<RemoteStroke>(PRESENCE_TIMEOUT_MS, MAX_REMOTE_STROKES);

  private readonly cleanups: (() => void)[];

  constructor(private readonly dependencies: Pick<PresenceDependencies, 'canvas' | 'session'>) {
    const { canvas, session } = dependencies;
    this.cleanups = [
      () => this.records.removeWhere(() => true),
      session.serverMessages.subscribe(message => this.handleMessage(message)),
      canvas.sceneChanges.subscribe(itemIds => {
        for (const itemId of itemIds.filter(id => this.records.getValue(id))) {
          canvas.runAfterTileUpdate(() => this.records.removeValue(itemId));
        }
      }),
    ];
  }

  dispose(): void {
    this.cleanups.forEach(cleanup => cleanup());
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'stroke_preview' && !message.isLaser) {
      this.extendStroke(message);
    } else if (message.type === 'stroke_cancel') {
      this.records.removeValue(message.itemId);
    } else if (message.type === 'peer_left') {
      this.records.removeWhere(stroke => stroke.connectionId === message.connectionId);
    }
  }

  /** After a dropped message the line simply joins the next points, until the saved item replaces it. */
  private extendStroke(message: RemoteStroke): void {
    const previousPoints = this.records.getValue(message.itemId)?.points ?? [];
    const points = previousPoints.concat(message.points);
    // The op travels over HTTP, so it can overtake the last preview.
    const isSaved = this.dependencies.canvas.scene.getItem(message.itemId) !== undefined;
    if (!isSaved && points.length > 0 && points.length <= MAX_REMOTE_STROKE_POINTS) {
      this.records.setValue(message.itemId, { ...message, points });
    }
  }
}
