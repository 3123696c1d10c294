import { readFile, writeFile } from 'node:fs/promises';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { HttpError } from '../../http/HttpError';

/** A page that is taller than this many times its width is rendered narrower than requested. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 2;
/** Admits the 200-megapixel photographs of current phones. */
const MAX_INPUT_PIXELS = 210_000_000;
const JPEG_QUALITY = 85;

interface PageImageTask {
  sourcePath: string;
  outputPath: string;
  width: number;
}

let pdfiumLibrary: PDFiumLibrary | undefined;

function createUnreadableError(cause: unknown): HttpError {
  return new HttpError('invalid_request', `The file cannot be rendered: ${String(cause)}`);
}

async function readPdf<Result>(
  pdfPath: string,
  readDocument: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const bytes = await readFile(pdfPath);
  pdfiumLibrary ??= await PDFiumLibrary.init();
  try {
    const document = await pdfiumLibrary.loadDocument(bytes);
    const result = await readDocument(document);
    document.destroy();
    return result;
  } catch (error) {
    // A WebAssembly trap leaves the instance's memory in an undefined state.
    pdfiumLibrary = undefined;
    throw createUnreadableError(error);
  }
}

export function countPdfPages(pdfPath: string): Promise<number> {
  return readPdf(pdfPath, document => document.getPageCount());
}

/** Writes page `pageNumber`, starting at 1, as an upright PNG. */
export async function renderPdfPage(task: PageImageTask, pageNumber: number): Promise<void> {
  const bitmap = await readPdf(task.sourcePath, document => {
    if (pageNumber > document.getPageCount()) {
      return null;
    }
    const page = document.getPage(pageNumber - 1);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = task.width / Math.max(originalWidth, originalHeight / MAX_HEIGHT_TO_WIDTH_RATIO);
    return page.render({
      width: Math.max(1, Math.round(originalWidth * scale)),
      height: Math.max(1, Math.round(originalHeight * scale)),
      renderFormFields: true,
    });
  });
  if (!bitmap) {
    throw new HttpError('not_found', `pageNumber ${pageNumber} exceeds the page count`);
  }
  await sharp(bitmap.data, { raw: { width: bitmap.width, height: bitmap.height, channels: 4 } })
    .removeAlpha()
    .png()
    .toFile(task.outputPath);
}

/** Writes the image upright and without its metadata, at most `task.width` pixels wide. */
export async function resizeImage(task: PageImageTask, extension: 'jpg' | 'png'): Promise<void> {
  const image = sharp(await readFile(task.sourcePath), {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: MAX_INPUT_PIXELS,
  }).resize(task.width, task.width * MAX_HEIGHT_TO_WIDTH_RATIO, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const encoder = extension === 'jpg' ? image.jpeg({ quality: JPEG_QUALITY }) : image.png();
  const bytes = await encoder.toBuffer().catch((error: unknown) => {
    throw createUnreadableError(error);
  });
  await writeFile(task.outputPath, bytes);
}
