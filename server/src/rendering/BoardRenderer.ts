import { appendFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MIN_PAGE_IMAGE_WIDTH, PAGE_IMAGE_WIDTHS } from '@inkhall/core/documents/pageImages';
import pLimit from 'p-limit';
import type { AssetConverter } from '../assets/AssetConverter';
import type { ServerContext } from '../context';
import { isRefusal, type ConversionCache } from '../conversion/ConversionCache';
import { JobQueue } from '../conversion/JobQueue';
import { WorkerPool } from '../conversion/WorkerPool';
import { HttpError } from '../http/HttpError';
import type { ProjectRecord } from '../store/types';
import type { ImageRequest, RenderOptions, ResolvedImage } from './types';
import type { BoardTasks } from './worker/main';

const WORKER_COUNT = 2;
const MAX_WAITING_JOBS = 100;
const IMAGE_CONCURRENCY = 2;

/** The JSON size of the live items. A larger board does not fit in a worker's heap. */
export const MAX_BOARD_BYTES = 256 * 1024 * 1024;

/** A worker holds all images of a page in memory, so many images get a smaller width each. */
const MAX_TOTAL_IMAGE_PIXELS = 100_000_000;

function getMaxImageWidth(imageCount: number): number {
  const width = PAGE_IMAGE_WIDTHS.findLast(
    candidate => imageCount * candidate ** 2 <= MAX_TOTAL_IMAGE_PIXELS,
  );
  return width ?? MIN_PAGE_IMAGE_WIDTH;
}

/** Renders thumbnails and exports in worker processes, from the draw commands that the app uses. */
export class BoardRenderer {
  private readonly workers = new WorkerPool<BoardTasks>(
    path.join(__dirname, 'worker', 'main.ts'),
    WORKER_COUNT,
  );
  private readonly queue = new JobQueue(WORKER_COUNT, MAX_WAITING_JOBS);

  constructor(
    private readonly context: ServerContext,
    private readonly cache: ConversionCache,
    private readonly converter: AssetConverter,
  ) {}

  /** Returns the path of the rendering of `project` at its current revision. */
  getRenderingPath(project: ProjectRecord, options: RenderOptions): Promise<string> {
    const { id, revision, name } = project;
    const key = ['board', this.context.dataEpoch.value, id, revision, name, options];
    return this.cache.getFilePath(key, outputPath =>
      this.queue.runJob(() => this.renderProject(project, options, outputPath)),
    );
  }

  close(): Promise<void> {
    return this.workers.close();
  }

  private async renderProject(
    project: ProjectRecord,
    options: RenderOptions,
    outputPath: string,
  ): Promise<void> {
    const task = { ...options, title: project.name, itemsPath: `${outputPath}.jsonl`, outputPath };
    await this.writeItemsFile(project.id, task.itemsPath);
    const imageRequests = await this.workers.runTask('renderBoardOrListImages', task);
    if (imageRequests.length === 0) {
      return;
    }
    const maxWidth = getMaxImageWidth(imageRequests.length);
    const images = await pLimit(IMAGE_CONCURRENCY).map(imageRequests, request =>
      this.resolveImage(project.id, {
        ...request,
        pixelWidth: Math.min(request.pixelWidth, maxWidth),
      }),
    );
    await this.workers.runTask(
      'renderBoard',
      task,
      images.filter(image => image !== null),
    );
  }

  /** Sending the items to the worker as one message would block the event loop. */
  private async writeItemsFile(projectId: string, itemsPath: string): Promise<void> {
    let byteCount = 0;
    await writeFile(itemsPath, '');
    await this.context.store.items.scanLiveJson(projectId, async itemsJson => {
      byteCount += itemsJson.reduce((sum, json) => sum + Buffer.byteLength(json), 0);
      if (byteCount > MAX_BOARD_BYTES) {
        throw new HttpError('too_large', `items exceed MAX_BOARD_BYTES ${MAX_BOARD_BYTES}`);
      }
      await appendFile(itemsPath, itemsJson.map(json => `${json}\n`).join(''));
    });
  }

  /** Resolves with null for an asset that is missing, belongs to another project or cannot be converted. */
  private async resolveImage(
    projectId: string,
    request: ImageRequest,
  ): Promise<ResolvedImage | null> {
    const { assetId, pageNumber, pixelWidth } = request;
    const asset = await this.context.store.assets.findById(projectId, assetId.toLowerCase());
    if (!asset) {
      return null;
    }
    try {
      const filePath = await this.converter.getPageImagePath(asset, pageNumber, pixelWidth);
      return { ...request, filePath };
    } catch (error) {
      if (isRefusal(error)) {
        return null;
      }
      throw error;
    }
  }
}
