import { drawScene } from '@inkhall/core/drawing/drawItems';
import type { DrawCommand, DrawOptions, Surface } from '@inkhall/core/drawing/types';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import { Scene } from '@inkhall/core/scene/Scene';
import { chunk } from 'es-toolkit';

export function buildDrawOptions(scene: Scene, overrides: Partial<DrawOptions> = {}): DrawOptions {
  return {
    scene,
    colorScheme: 'light',
    labels: {
      unsupportedItem: 'Unsupported',
      uploading: 'Uploading',
      uploadFailed: 'Upload failed',
      formatPageCount: pageCount => `${pageCount} pages`,
      formatFileSize: sizeBytes => `${sizeBytes} B`,
    },
    getImageUri: () => null,
    ...overrides,
  };
}

/** Draws `items` on a surface of 500 × 500 points. */
export function drawTestItems(
  items: CanvasItem[],
  { origin = { x: 0, y: 0 }, zoom = 1, ...options }: Partial<Surface & DrawOptions> = {},
): DrawCommand[] {
  const surface = { origin, zoom, width: 500, height: 500 };
  return drawScene(surface, buildDrawOptions(new Scene(items), options));
}

export function getTexts(commands: DrawCommand[]): string[] {
  return commands.filter(command => command.kind === 'text').map(command => command.text);
}

export function getPathColors(commands: DrawCommand[]): string[] {
  return commands.filter(command => command.kind === 'path').map(command => command.paint.color);
}

/** Returns the end and control points in SVG path data. */
export function parsePathPoints(pathData: string) {
  const coordinates = pathData
    .split(/[A-Z ]/)
    .filter(Boolean)
    .map(Number);
  return chunk(coordinates, 2).map(([x, y]) => ({ x, y }));
}
