import { HIGHLIGHTER_OPACITY } from '@inkhall/core/design/palettes';
import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import type { StrokeItem, StrokePoint } from '@inkhall/core/protocol/boardItems';
import { getContentPointsBounds } from '@inkhall/core/scene/contentPoints';
import { round } from 'es-toolkit';
import { generateId } from '../../../shared/utils/generateId';
import type { CanvasPointer } from '../../canvas/types';
import { buildCreateEdit } from '../items/itemEdits';
import { buildItemEnvelope } from '../items/newItems';
import {
  PEN_KIND_PREFERENCE,
  PEN_STYLE_PREFERENCES,
  STYLUS_ONLY_PREFERENCE,
} from '../toolPreferences';
import type { DraftStroke, Editor } from '../types';
import { simplifyStroke } from './simplifyStroke';
import type { Drag } from './types';

const PRESSURE_DECIMAL_COUNT = 2;

class PenDrag implements Drag {
  readonly kind = 'drag';
  readonly hasEdgeScrolling = false;
  private readonly zoom: number;
  /** Resolves a tenth of a screen point or less; more digits would only enlarge the op. */
  private readonly decimalCount: number;

  constructor(
    private readonly editor: Editor,
    private readonly stroke: DraftStroke,
  ) {
    this.zoom = editor.canvas.getCamera().zoom;
    this.decimalCount = Math.ceil(Math.log10(this.zoom)) + 1;
  }

  updateDrag({ worldPoint, pressure }: CanvasPointer): void {
    const { stroke } = this;
    const point = this.roundPoint(worldPoint.x, worldPoint.y, pressure);
    const previousPoint = stroke.points.at(-1);
    if (previousPoint?.[0] !== point[0] || previousPoint[1] !== point[1]) {
      stroke.points.push(point);
      this.editor.penProgress.emit({ type: 'extend', stroke });
    }
  }

  commitDrag(): void {
    const { editor, stroke } = this;
    const [firstItem, ...otherItems] = simplifyStroke(stroke.points, stroke.width, this.zoom).map(
      points => this.buildStrokeItem(points),
    );
    const items = [{ ...firstItem, id: stroke.itemId }, ...otherItems];
    const isAccepted = editor.applyEdits(items.map(buildCreateEdit));
    editor.penProgress.emit({ type: isAccepted ? 'commit' : 'cancel', stroke });
  }

  cancelDrag(): void {
    this.editor.penProgress.emit({ type: 'cancel', stroke: this.stroke });
  }

  private roundPoint(x: number, y: number, pressure: number): StrokePoint {
    const { decimalCount } = this;
    return [
      round(x, decimalCount),
      round(y, decimalCount),
      round(pressure, PRESSURE_DECIMAL_COUNT),
    ];
  }

  private buildStrokeItem(worldPoints: StrokePoint[]): StrokeItem {
    const { color, width, opacity } = this.stroke;
    const box = convertBoundsToBox(getContentPointsBounds(worldPoints));
    const points = worldPoints.map(([x, y, pressure]) =>
      this.roundPoint(x - box.x, y - box.y, pressure),
    );
    return {
      ...buildItemEnvelope(this.editor, box),
      type: 'stroke',
      style: opacity === undefined ? {} : { opacity },
      content: { points, color, width },
    };
  }
}

/** The pen draws from the first contact, so a tap leaves a dot. */
export function startPenGesture(editor: Editor, pointer: CanvasPointer): Drag {
  const { preferences } = editor;
  if (pointer.isStylus && preferences.getValue(STYLUS_ONLY_PREFERENCE) === null) {
    preferences.setValue(STYLUS_ONLY_PREFERENCE, true);
  }
  const penKind = preferences.getValue(PEN_KIND_PREFERENCE);
  return new PenDrag(editor, {
    ...preferences.getValue(PEN_STYLE_PREFERENCES[penKind]),
    itemId: generateId(),
    opacity: penKind === 'highlighter' ? HIGHLIGHTER_OPACITY : undefined,
    points: [],
  });
}
