import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MIN_PAGE_IMAGE_WIDTH, PAGE_IMAGE_WIDTHS } from '@inkhall/core/documents/pageImages';
import pLimit from 'p-limit';
import type { AssetConverter } from '../assets/AssetConverter';
import type { ServerContext } from '../context';
import { isRefusal, type ConversionCache } from '../conversion/ConversionCache';
import { JobQueue } from '../conversion/JobQueue';
import { WorkerPool } from '../conversion/WorkerPool';
import type { ProjectRecord } from '../store/types';
import type { ImageRequest, RenderOptions, ResolvedImage } from './types';
import type { BoardTasks } from './worker/main';

const WORKER_COUNT = 2;
const MAX_WAITING_JOBS = 100;
const IMAGE_CONCURRENCY = 2;
const WRITE_BUFFER_BYTES = 1024 * 1024;

/** A worker holds all images of a page in memory, so many images get a smaller width each. */
const MAX_TOTAL_IMAGE_PIXELS = 100_000_000;

function getMaxImageWidth(imageCount: number): number {
  const width = PAGE_IMAGE_WIDTHS.findLast(
    candidate => imageCount * candidate ** 2 <= MAX_TOTAL_IMAGE_PIXELS,
  );
  return width ?? MIN_PAGE_IMAGE_WIDTH;
}

function* generateLines(texts: string[]): Generator<string> {
  for (const text of texts) {
    yield `${text}\n`;
  }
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
    const { hasDocuments } = await this.writeItemsFile(project.id, task.itemsPath);
    const imageRequests = hasDocuments ? await this.workers.runTask('listBoardImages', task) : [];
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
  private async writeItemsFile(
    projectId: string,
    itemsPath: string,
  ): Promise<{ hasDocuments: boolean }> {
    const itemJsons = await this.context.store.items.listLiveJson(projectId);
    await pipeline(
      generateLines(itemJsons),
      createWriteStream(itemsPath, { highWaterMark: WRITE_BUFFER_BYTES }),
    );
    return { hasDocuments: itemJsons.some(json => json.includes('"assetId"')) };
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
