import { getBoxBounds, getBoxCenter } from '@inkhall/core/geometry/boxes';
import { getDistance } from '@inkhall/core/geometry/points';
import type { Box, Size } from '@inkhall/core/geometry/types';
import type { CanvasController } from '../../canvas/types';

/** In points on screen, like the other lengths here, so that a new item is readable at any zoom. */
const CARD_SIZE = { width: 160, height: 192 };
const CASCADE_OFFSET = 24;
const PAGE_GAP = 24;

/** The most of the canvas that a new image or page covers. The toolbar takes some of the height. */
const MAX_IMAGE_COVERAGE = { width: 0.7, height: 0.5 };
const MAX_PAGE_COVERAGE = { width: 0.85, height: 0.65 };

const MAX_POSITION_ATTEMPTS = 100;

function fitToCanvas(canvas: CanvasController, imageSize: Size, maxCoverage: Size): Size {
  const { size } = canvas.state.getState();
  const scale = Math.min(
    (size.width * maxCoverage.width) / imageSize.width,
    (size.height * maxCoverage.height) / imageSize.height,
  );
  return { width: imageSize.width * scale, height: imageSize.height * scale };
}

/** Returns the first candidate that is not occupied, or the first of all when there is none. */
function findFreeBox(getCandidate: (index: number) => Box, isOccupied: (box: Box) => boolean): Box {
  const candidates = Array.from({ length: MAX_POSITION_ATTEMPTS }, (_, index) =>
    getCandidate(index),
  );
  return candidates.find(box => !isOccupied(box)) ?? getCandidate(0);
}

/**
 * Returns a box at the centre of the view: a card, or an image in the proportions of
 * `imageSize`. It is offset from any document that is centred there, so as not to hide it.
 */
export function getInsertionBox(canvas: CanvasController, imageSize: Size | null): Box {
  const { x, y, zoom } = canvas.getCamera();
  const screenSize = imageSize ? fitToCanvas(canvas, imageSize, MAX_IMAGE_COVERAGE) : CARD_SIZE;
  const w = screenSize.width / zoom;
  const h = screenSize.height / zoom;
  const offset = CASCADE_OFFSET / zoom;
  return findFreeBox(
    index => ({ x: x - w / 2 + index * offset, y: y - h / 2 + index * offset, w, h, rotation: 0 }),
    box =>
      canvas.scene
        .findItemsInBounds(getBoxBounds(box))
        .filter(item => item.type === 'document')
        .some(item => getDistance(getBoxCenter(item), getBoxCenter(box)) < offset / 2),
  );
}

/** Returns the first free box to the right of `documentBox`, so that added pages form a row. */
export function getPageBox(canvas: CanvasController, documentBox: Box, pageSize: Size): Box {
  const { zoom } = canvas.getCamera();
  const screenSize = fitToCanvas(canvas, pageSize, MAX_PAGE_COVERAGE);
  const w = screenSize.width / zoom;
  const h = screenSize.height / zoom;
  const gap = PAGE_GAP / zoom;
  const { maxX, minY } = getBoxBounds(documentBox);
  return findFreeBox(
    index => ({ x: maxX + gap + index * (w + gap), y: minY, w, h, rotation: 0 }),
    box => canvas.scene.findItemsInBounds(getBoxBounds(box)).some(item => item.type !== 'frame'),
  );
}
