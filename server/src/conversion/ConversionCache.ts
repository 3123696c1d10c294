import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import { HttpError } from '../http/HttpError';
import { runInTemporaryDirectory } from './temporaryDirectories';

const MAX_FILE_COUNT = 20_000;
const MAX_REFUSAL_COUNT = 1_000;
const REFUSAL_TTL_MS = 5 * 60_000;

/** Writes a file to `outputPath`, whose directory it may also use for intermediate files. */
type Conversion = (outputPath: string) => Promise<void>;

interface ConversionCacheOptions {
  assetDirectory: string;
  maxSizeBytes: number;
  logger: FastifyBaseLogger;
}

/** Returns whether `error` is caused by the input, so that a repeat would fail too. */
export function isRefusal(error: unknown): error is HttpError {
  return error instanceof HttpError && error.statusCode < 500;
}

/** Derived files on disk. Past `maxSizeBytes`, the least recently used files are removed. */
export class ConversionCache {
  private readonly directory: string;
  private readonly sizeBytesByPath: LRUCache<string, number>;
  private readonly runningConversionByPath = new Map<string, Promise<void>>();
  /** Without this, a file that times out would occupy a worker again on every request. */
  private readonly refusalByPath = new LRUCache<string, HttpError>({
    max: MAX_REFUSAL_COUNT,
    ttl: REFUSAL_TTL_MS,
  });

  private constructor(private readonly options: ConversionCacheOptions) {
    this.directory = path.join(options.assetDirectory, 'cache');
    this.sizeBytesByPath = new LRUCache({
      max: MAX_FILE_COUNT,
      maxSize: options.maxSizeBytes,
      sizeCalculation: sizeBytes => Math.max(1, sizeBytes),
      noDisposeOnSet: true,
      dispose: (_sizeBytes, filePath) => {
        rm(filePath, { force: true }).catch((error: unknown) =>
          options.logger.warn({ err: error }, 'Removing a cached conversion failed'),
        );
      },
    });
  }

  static async open(options: ConversionCacheOptions): Promise<ConversionCache> {
    const cache = new ConversionCache(options);
    await cache.loadIndex();
    return cache;
  }

  /** Returns the path of the file for `key`. Concurrent callers share one run of `conversion`. */
  async getFilePath(key: unknown[], conversion: Conversion): Promise<string> {
    const fileName = createHash('sha256').update(JSON.stringify(key)).digest('hex');
    const filePath = path.join(this.directory, fileName);
    // An administrator may empty the cache while the server runs.
    if (this.sizeBytesByPath.get(filePath) !== undefined && existsSync(filePath)) {
      return filePath;
    }
    const refusal = this.refusalByPath.get(filePath);
    if (refusal) {
      throw refusal;
    }
    if (!this.runningConversionByPath.has(filePath)) {
      this.runningConversionByPath.set(filePath, this.runConversion(filePath, conversion));
    }
    await this.runningConversionByPath.get(filePath);
    return filePath;
  }

  private async runConversion(filePath: string, conversion: Conversion): Promise<void> {
    try {
      await runInTemporaryDirectory(this.options.assetDirectory, async directory => {
        const outputPath = path.join(directory, 'output');
        await conversion(outputPath);
        await this.createDirectory();
        await rename(outputPath, filePath);
      });
      this.sizeBytesByPath.set(filePath, (await stat(filePath)).size);
    } catch (error) {
      if (isRefusal(error)) {
        this.refusalByPath.set(filePath, error);
      }
      throw error;
    } finally {
      this.runningConversionByPath.delete(filePath);
    }
  }

  private async createDirectory(): Promise<void> {
    await mkdir(this.directory, { recursive: true, mode: 0o700 });
  }

  private async loadIndex(): Promise<void> {
    await this.createDirectory();
    const fileNames = await readdir(this.directory);
    const files = await Promise.all(
      fileNames.map(async fileName => {
        const filePath = path.join(this.directory, fileName);
        return { filePath, stats: await stat(filePath) };
      }),
    );
    files.sort((first, second) => first.stats.mtimeMs - second.stats.mtimeMs);
    files.forEach(({ filePath, stats }) => this.sizeBytesByPath.set(filePath, stats.size));
  }
}
