import path from 'node:path';
import { getDocumentKind, isOfficeDocument } from '@inkhall/core/documents/documentTypes';
import { getPageImageExtension, selectPageImageWidth } from '@inkhall/core/documents/pageImages';
import type { DocumentAsset } from '@inkhall/core/protocol/assets';
import type { ConversionCache } from '../conversion/ConversionCache';
import { JOB_TIMEOUT_MS, JobQueue } from '../conversion/JobQueue';
import { WorkerPool } from '../conversion/WorkerPool';
import { HttpError } from '../http/HttpError';
import { convertOfficeToPdf } from './convertOfficeToPdf';
import type { AssetTasks } from './worker/main';

const WORKER_COUNT = 2;
const MAX_WAITING_WORKER_JOBS = 400;
const LIBRE_OFFICE_PROCESS_COUNT = 1;
const MAX_WAITING_OFFICE_JOBS = 20;

type StoredFile = Pick<DocumentAsset, 'storagePath' | 'mimeType'>;

/** Everything that parses an uploaded file. All of it runs in other processes. */
export class AssetConverter {
  private readonly workers = new WorkerPool<AssetTasks>(
    path.join(__dirname, 'worker', 'main.ts'),
    WORKER_COUNT,
  );
  private readonly workerQueue = new JobQueue(WORKER_COUNT, MAX_WAITING_WORKER_JOBS);
  private readonly officeQueue = new JobQueue(LIBRE_OFFICE_PROCESS_COUNT, MAX_WAITING_OFFICE_JOBS);
  private readonly shutdownController = new AbortController();

  constructor(
    private readonly assetDirectory: string,
    private readonly cache: ConversionCache,
  ) {}

  getOriginalPath(file: StoredFile): string {
    return path.join(this.assetDirectory, file.storagePath);
  }

  detectMimeType(filePath: string, fileName: string): Promise<string> {
    return this.workerQueue.runJob(() =>
      this.workers.runTask('detectMimeType', filePath, fileName),
    );
  }

  async countPages(file: StoredFile): Promise<number> {
    if (getDocumentKind(file.mimeType) === 'image') {
      return 1;
    }
    const pdfPath = await this.getPdfPath(file);
    return this.workerQueue.runJob(() => this.workers.runTask('countPdfPages', pdfPath));
  }

  /** Returns the path of a PDF itself, or of the PDF rendition of an Office file. */
  async getPdfPath(file: StoredFile): Promise<string> {
    if (getDocumentKind(file.mimeType) === 'pdf') {
      return this.getOriginalPath(file);
    }
    if (!isOfficeDocument(file.mimeType)) {
      throw new HttpError('unsupported_type', `mimeType ${file.mimeType} has no PDF rendition`);
    }
    return this.cache.getFilePath(['pdf', file.storagePath], outputPath =>
      this.officeQueue.runJob(() => this.convertOfficeFile(file, outputPath)),
    );
  }

  getPageImagePath(file: StoredFile, pageNumber: number, pixelWidth: number): Promise<string> {
    const width = selectPageImageWidth(pixelWidth);
    return this.cache.getFilePath(['page', file.storagePath, pageNumber, width], outputPath =>
      this.renderPageImage(file, pageNumber, { width, outputPath }),
    );
  }

  close(): Promise<void> {
    this.shutdownController.abort();
    return this.workers.close();
  }

  private async convertOfficeFile(file: StoredFile, outputPath: string): Promise<void> {
    // Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), JOB_TIMEOUT_MS);
    try {
      await convertOfficeToPdf({
        sourcePath: this.getOriginalPath(file),
        mimeType: file.mimeType,
        outputPath,
        signal: AbortSignal.any([timeoutController.signal, this.shutdownController.signal]),
      });
    } finally {
      clearTimeout(timer);
    }
  }

  private async renderPageImage(
    file: StoredFile,
    pageNumber: number,
    output: { width: number; outputPath: string },
  ): Promise<void> {
    if (getDocumentKind(file.mimeType) !== 'image') {
      const task = { ...output, sourcePath: await this.getPdfPath(file) };
      return this.workerQueue.runJob(() => this.workers.runTask('renderPdfPage', task, pageNumber));
    }
    if (pageNumber > 1) {
      throw new HttpError('not_found', `pageNumber ${pageNumber} exceeds an image's page count 1`);
    }
    const task = { ...output, sourcePath: this.getOriginalPath(file) };
    const extension = getPageImageExtension(file.mimeType);
    return this.workerQueue.runJob(() => this.workers.runTask('resizeImage', task, extension));
  }
}
