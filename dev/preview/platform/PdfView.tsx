import type { PDFiumDocument } from '@hyzyla/pdfium';
import { once } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { usePlatform } from '../../../src/shared/platform/PlatformContext';
import type { PdfViewProps } from '../../../src/shared/platform/views';

const RENDER_SCALE = 2;

/** Defined by page/index.html. */
declare function importPdfium(): Promise<typeof import('@hyzyla/pdfium')>;

const loadPdfium = once(async () =>
  (await importPdfium()).PDFiumLibrary.init({ wasmUrl: '/pdfium/pdfium.wasm' }),
);

async function openPdf(uri: string, password: string | undefined): Promise<PDFiumDocument> {
  const [pdfium, response] = await Promise.all([loadPdfium(), fetch(uri)]);
  return pdfium.loadDocument(new Uint8Array(await response.arrayBuffer()), password);
}

async function drawPage(
  pdf: PDFiumDocument,
  pageNumber: number,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const { data, width, height } = await pdf
    .getPage(pageNumber - 1)
    .render({ scale: RENDER_SCALE, render: 'bitmap' });
  Object.assign(canvas, { width, height });
  canvas
    .getContext('2d')
    ?.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
}

/** Shows one page at a time. Swiping and zooming exist only in the phone's PDF view. */
export function PdfView({
  path,
  password,
  pageNumber,
  onLoad,
  onError,
}: PdfViewProps): ReactElement {
  const uri = usePlatform().fileStorage.getFileUri(path);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [pdf, setPdf] = useState<PDFiumDocument | null>(null);

  const handleOpen = useEffectEvent((openedPdf: PDFiumDocument) => {
    setPdf(openedPdf);
    onLoad(openedPdf.getPageCount());
  });
  const handleError = useEffectEvent((error: unknown) =>
    onError(/password/i.test(String(error)) ? 'passwordRequired' : 'damaged'),
  );

  useEffect(() => {
    openPdf(uri, password).then(handleOpen, handleError);
  }, [uri, password]);

  useEffect(() => {
    if (pdf && canvasRef.current) {
      drawPage(pdf, pageNumber, canvasRef.current).catch(handleError);
    }
  }, [pdf, pageNumber]);

  return <canvas ref={canvasRef} className="fitted-content" />;
}
