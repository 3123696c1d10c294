import { readFile } from 'node:fs/promises';
import { canvasItemSchema } from '@inkhall/core/protocol/items';
import { Scene } from '@inkhall/core/scene/Scene';

/** An outline that follows the pressure costs several times the time and file size of a plain line. */
const MAX_POINTS_WITH_PRESSURE = 100_000;
const NEUTRAL_PRESSURE = 0.5;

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

/** Reads a file with the JSON of one item per line. */
export async function loadScene(itemsPath: string): Promise<Scene> {
  // `readline` would also split at U+2028 in newer Node versions, and JSON does not escape it.
  const lines = (await readFile(itemsPath, 'utf8')).split('\n').filter(line => line !== '');
  const scene = new Scene(lines.map(line => canvasItemSchema.parse(JSON.parse(line))));
  limitStrokeDetail(scene);
  return scene;
}
