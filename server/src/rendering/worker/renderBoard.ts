import { writeFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { THEME_COLORS } from '@inkhall/core/design/themeColors';
import { drawItems } from '@inkhall/core/drawing/drawItems';
import type { DrawOptions } from '@inkhall/core/drawing/types';
import type { Size } from '@inkhall/core/geometry/types';
import type { DocumentItem } from '@inkhall/core/protocol/boardItems';
import { comparePaintOrder } from '@inkhall/core/scene/paintOrder';
import { PDFDocument, createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import type { ImageRequest, RenderTask, ResolvedImage } from '../types';
import { getDrawLabels } from './drawLabels';
import { layoutPages, type BoardPage } from './layoutPages';
import { loadScene } from './loadScene';
import { paintCommands } from './paintCommands';

const PDF_IMAGE_QUALITY = 90;
/** The default level 6 takes 70% longer to save 3% of the bytes. */
const PNG_COMPRESSION_LEVEL = 4;
/** The path data of a whole board would take more memory than its items. */
const ITEMS_PER_PAINT_STEP = 200;

type PageReference = Pick<DocumentItem['content'], 'assetId' | 'pageNumber'>;

function getImageKey({ assetId, pageNumber }: PageReference): string {
  return `${assetId}/${pageNumber ?? 1}`;
}

function getOutputSize({ surface, outputScale }: BoardPage): Size {
  return {
    width: Math.ceil(surface.width * outputScale),
    height: Math.ceil(surface.height * outputScale),
  };
}

async function loadBoard(
  task: RenderTask,
  getImageUri: DrawOptions['getImageUri'],
): Promise<{ pages: BoardPage[]; drawOptions: DrawOptions }> {
  const scene = await loadScene(task.itemsPath);
  const labels = getDrawLabels(task.language);
  return {
    pages: layoutPages(scene, task),
    drawOptions: { scene, labels, getImageUri, colorScheme: task.colorScheme },
  };
}

async function paintPage(
  context: SKRSContext2D,
  page: BoardPage,
  options: DrawOptions,
): Promise<void> {
  const { width, height } = getOutputSize(page);
  context.fillStyle = THEME_COLORS[options.colorScheme].canvasBackground;
  context.fillRect(0, 0, width, height);
  context.scale(page.outputScale, page.outputScale);
  const items = page.items.toSorted(comparePaintOrder);
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_PAINT_STEP) {
    const stepItems = items.slice(startIndex, startIndex + ITEMS_PER_PAINT_STEP);
    await paintCommands(context, drawItems(stepItems, page.surface, options));
    // Skia's paths and images are freed only between turns of the event loop.
    await setImmediate();
  }
}

async function writePng(outputPath: string, page: BoardPage, options: DrawOptions): Promise<void> {
  const { width, height } = getOutputSize(page);
  const canvas = createCanvas(width, height);
  await paintPage(canvas.getContext('2d'), page, options);
  // sharp's encoder takes half the time of Skia's.
  await sharp(canvas.data(), { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .png({ compressionLevel: PNG_COMPRESSION_LEVEL })
    .toFile(outputPath);
}

async function writePdf(task: RenderTask, pages: BoardPage[], options: DrawOptions): Promise<void> {
  const pdf = new PDFDocument({
    title: task.title,
    creator: 'Inkhall',
    encodingQuality: PDF_IMAGE_QUALITY,
  });
  for (const page of pages) {
    const { width, height } = getOutputSize(page);
    // A page's context is the same class as a canvas's, but its declared type omits `drawImage`.
    await paintPage(pdf.beginPage(width, height) as SKRSContext2D, page, options);
    pdf.endPage();
  }
  await writeFile(task.outputPath, pdf.close());
}

async function writeOutput(
  task: RenderTask,
  pages: BoardPage[],
  options: DrawOptions,
): Promise<void> {
  if (task.format === 'pdf') {
    await writePdf(task, pages, options);
  } else if (pages[0]) {
    await writePng(task.outputPath, pages[0], options);
  }
}

/**
 * Returns each page image that the board shows, at the largest width at which it appears.
 * When there is none, it also writes `task.outputPath`, which saves loading the board again.
 */
export async function renderBoardOrListImages(task: RenderTask): Promise<ImageRequest[]> {
  const requestByKey = new Map<string, ImageRequest>();
  const { pages, drawOptions } = await loadBoard(task, ({ content }, width) => {
    const key = getImageKey(content);
    const pixelWidth = Math.max(width, requestByKey.get(key)?.pixelWidth ?? 0);
    requestByKey.set(key, {
      assetId: content.assetId,
      pageNumber: content.pageNumber ?? 1,
      pixelWidth,
    });
    return null;
  });
  for (const { items, surface } of pages) {
    const documents = items.filter(item => item.type === 'document');
    drawItems(documents, surface, drawOptions);
  }
  if (requestByKey.size === 0) {
    await writeOutput(task, pages, drawOptions);
  }
  return [...requestByKey.values()];
}

/** Writes the board to `task.outputPath`. A document with no entry in `images` shows its type icon. */
export async function renderBoard(task: RenderTask, images: ResolvedImage[]): Promise<void> {
  const filePathByKey = new Map(images.map(image => [getImageKey(image), image.filePath]));
  const { pages, drawOptions } = await loadBoard(
    task,
    ({ content }) => filePathByKey.get(getImageKey(content)) ?? null,
  );
  await writeOutput(task, pages, drawOptions);
}
