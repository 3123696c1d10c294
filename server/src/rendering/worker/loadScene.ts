import { createReadStream } from 'node:fs';
import { canvasItemSchema, type CanvasItem } from '@inkhall/core/protocol/items';
import { Scene } from '@inkhall/core/scene/Scene';

/** An outline that follows the pressure costs several times the time and file size of a plain line. */
const MAX_POINTS_WITH_PRESSURE = 100_000;
const NEUTRAL_PRESSURE = 0.5;
const READ_OPTIONS = { encoding: 'utf8', highWaterMark: 1024 * 1024 } as const;

/** Gives all strokes of a board with over MAX_POINTS_WITH_PRESSURE points a constant width. */
function limitStrokeDetail(scene: Scene): void {
  const strokes = scene.getItems().filter(item => item.type === 'stroke');
  const pointCount = strokes.reduce((sum, stroke) => sum + stroke.content.points.length, 0);
  if (pointCount <= MAX_POINTS_WITH_PRESSURE) {
    return;
  }
  for (const stroke of strokes) {
    for (const point of stroke.content.points) {
      point[2] = NEUTRAL_PRESSURE;
    }
  }
}

/** `readline` would also split at U+2028 in newer Node versions, and JSON does not escape it. */
async function readItems(itemsPath: string): Promise<CanvasItem[]> {
  const items: CanvasItem[] = [];
  let incompleteLine = '';
  for await (const text of createReadStream(itemsPath, READ_OPTIONS)) {
    const lines = `${incompleteLine}${text}`.split('\n');
    incompleteLine = lines.pop() ?? '';
    items.push(...lines.map(line => canvasItemSchema.parse(JSON.parse(line))));
  }
  return items;
}

/** Reads a file with the JSON of one item per line. */
export async function loadScene(itemsPath: string): Promise<Scene> {
  const scene = new Scene(await readItems(itemsPath));
  limitStrokeDetail(scene);
  return scene;
}
