import { createSurface, getSurfaceBounds } from '@inkhall/core/drawing/surfaces';
import type { Surface } from '@inkhall/core/drawing/types';
import { expandBounds, getBoundsCenter, getBoundsSize } from '@inkhall/core/geometry/bounds';
import type { Bounds } from '@inkhall/core/geometry/types';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Scene } from '@inkhall/core/scene/Scene';
import { getItemText } from '@inkhall/core/text/itemText';
import { HttpError } from '../../http/HttpError';
import type { RenderOptions } from '../types';

/** Twice the 112 × 80 points at which the app shows a thumbnail, for finer lines and text. */
const THUMBNAIL = { width: 224, height: 160, padding: 12, outputScale: 1.5, maxZoom: 1 };
/** A tall board is cropped at the bottom, down to this fraction of its height. */
const MIN_THUMBNAIL_HEIGHT_FRACTION = 0.4;

const MARGIN_FRACTION = 0.03;
const PNG = { pixelsPerUnit: 2, minSide: 1600, maxSide: 16_000, maxPixelCount: 32_000_000 };
/** In points. The largest page that PDF readers accept is 14,400. */
const PDF = { minSide: 600, maxSide: 14_000 };
/** PDF pages are drawn enlarged, because the reader can zoom in on text that would become grey bars. */
const PDF_DETAIL_FACTOR = 3;
/** More would exceed the task timeout, and make a file too large to share. */
const MAX_PDF_ITEMS = 15_000;
const MAX_PDF_TEXT_LENGTH = 2_000_000;

const EMPTY_BOUNDS = { minX: 0, minY: 0, maxX: 0, maxY: 0 };

export interface BoardPage {
  surface: Surface;
  items: BoardItem[];
  /** Output pixels, or PDF points, per surface point. */
  outputScale: number;
}

function layoutThumbnail(scene: Scene): BoardPage {
  const { width, height, padding, outputScale, maxZoom } = THUMBNAIL;
  const bounds = scene.getContentBounds() ?? EMPTY_BOUNDS;
  const contentSize = getBoundsSize(bounds);
  const center = getBoundsCenter(bounds);
  const zoom = Math.min(
    (width - 2 * padding) / contentSize.width,
    (height - 2 * padding) / (contentSize.height * MIN_THUMBNAIL_HEIGHT_FRACTION),
    maxZoom,
  );
  const origin = {
    x: center.x - width / 2 / zoom,
    y: Math.min(center.y - height / 2 / zoom, bounds.minY - padding / zoom),
  };
  const surface = { origin, zoom, width, height };
  return { surface, outputScale, items: scene.findItemsInBounds(getSurfaceBounds(surface)) };
}

function getLongSide(bounds: Bounds): number {
  const { width, height } = getBoundsSize(bounds);
  return Math.max(width, height, 1);
}

function createPngSurface(bounds: Bounds): Surface {
  const { width, height } = getBoundsSize(bounds);
  const longSide = getLongSide(bounds);
  const zoom = Math.min(
    Math.max(PNG.pixelsPerUnit, PNG.minSide / longSide),
    PNG.maxSide / longSide,
    Math.sqrt(PNG.maxPixelCount / (width * height)),
  );
  return createSurface(bounds, zoom);
}

function createPdfSurface(bounds: Bounds): Surface {
  const longSide = getLongSide(bounds);
  const pointsPerUnit = Math.min(Math.max(longSide, PDF.minSide), PDF.maxSide) / longSide;
  return createSurface(bounds, pointsPerUnit * PDF_DETAIL_FACTOR);
}

/** Returns the world bounds of each page: one frame, every frame of a PDF, or the whole board. */
function listExportBounds(scene: Scene, { format, frameId }: RenderOptions): Bounds[] {
  if (frameId !== undefined) {
    const frame = scene.getItem(frameId);
    if (frame?.type !== 'frame') {
      throw new HttpError('not_found', `Frame ${frameId} not found`);
    }
    return [getItemBounds(frame, scene)];
  }
  const frames = scene.getFrames();
  if (format === 'pdf' && frames.length > 0) {
    return frames.map(frame => getItemBounds(frame, scene));
  }
  const contentBounds = scene.getContentBounds();
  if (!contentBounds) {
    throw new HttpError('invalid_request', 'The project has no item to export');
  }
  return [contentBounds];
}

function addPageMargin(bounds: Bounds): Bounds {
  return expandBounds(bounds, getLongSide(bounds) * MARGIN_FRACTION);
}

function layoutPdfPages(scene: Scene, pageBounds: Bounds[]): BoardPage[] {
  let itemCount = 0;
  let textLength = 0;
  return pageBounds.map(bounds => {
    const items = scene.findItemsInBounds(bounds);
    itemCount += items.length;
    textLength += items.reduce((sum, item) => sum + getItemText(item).length, 0);
    if (itemCount > MAX_PDF_ITEMS || textLength > MAX_PDF_TEXT_LENGTH) {
      throw new HttpError(
        'too_large',
        `The pages exceed MAX_PDF_ITEMS ${MAX_PDF_ITEMS} or MAX_PDF_TEXT_LENGTH ${MAX_PDF_TEXT_LENGTH}`,
      );
    }
    const surface = createPdfSurface(addPageMargin(bounds));
    return { items, surface, outputScale: 1 / PDF_DETAIL_FACTOR };
  });
}

/** Returns one page, or for a PDF one or more. */
export function layoutPages(scene: Scene, options: RenderOptions): BoardPage[] {
  switch (options.format) {
    case 'thumbnail':
      return [layoutThumbnail(scene)];
    case 'pdf':
      return layoutPdfPages(scene, listExportBounds(scene, options));
    case 'png':
      return listExportBounds(scene, options).map(bounds => ({
        items: scene.findItemsInBounds(bounds),
        surface: createPngSurface(addPageMargin(bounds)),
        outputScale: 1,
      }));
  }
}
