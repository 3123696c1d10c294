import { mkdir, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { DocumentAsset } from '@inkhall/core/protocol/assets';
import type { FastifyBaseLogger } from 'fastify';
import type { AssetStore } from '../store/types';
import type { AssetConverter } from './AssetConverter';
import type { ReceivedUpload } from './receiveUpload';

/** The app fails an upload 15 s after its last byte, so the response cannot wait for a slow conversion. */
const PAGE_COUNT_TIMEOUT_MS = 8_000;

/** Returns the path of an asset relative to the asset directory. No user text is part of it. */
export function getStoragePath(projectId: string, assetId: string): string {
  return `${projectId}/${assetId}`;
}

/** Turns a received file into a stored asset. */
export class AssetImporter {
  private readonly runningImportByPath = new Map<string, Promise<DocumentAsset>>();

  constructor(
    private readonly assets: AssetStore,
    private readonly converter: AssetConverter,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** A repeat of `upload.assetId`, even a concurrent one, returns the first asset and replaces nothing. */
  importUpload(projectId: string, upload: ReceivedUpload): Promise<DocumentAsset> {
    const storagePath = getStoragePath(projectId, upload.assetId);
    const runningImport =
      this.runningImportByPath.get(storagePath) ??
      this.storeAsset(projectId, upload).finally(() =>
        this.runningImportByPath.delete(storagePath),
      );
    this.runningImportByPath.set(storagePath, runningImport);
    return runningImport;
  }

  private async storeAsset(projectId: string, upload: ReceivedUpload): Promise<DocumentAsset> {
    const { assetId, fileName, filePath } = upload;
    const existingAsset = await this.assets.findById(projectId, assetId);
    if (existingAsset) {
      return existingAsset;
    }
    const asset: DocumentAsset = {
      id: assetId,
      projectId,
      fileName,
      mimeType: await this.converter.detectMimeType(filePath, fileName),
      sizeBytes: (await stat(filePath)).size,
      storagePath: getStoragePath(projectId, assetId),
      uploadState: 'done',
    };
    const originalPath = this.converter.getOriginalPath(asset);
    await mkdir(path.dirname(originalPath), { recursive: true });
    await rename(filePath, originalPath);
    return this.assets.insert({ ...asset, pageCount: await this.findPageCount(asset) });
  }

  /** Resolves with null for a file that is encrypted, damaged, slow to convert or has no converter. */
  private findPageCount(asset: DocumentAsset): Promise<number | null> {
    const pageCount = this.converter.countPages(asset).catch((error: unknown) => {
      this.logger.info({ err: error, assetId: asset.id }, 'Counting pages failed');
      return null;
    });
    return Promise.race([pageCount, setTimeout(PAGE_COUNT_TIMEOUT_MS, null, { ref: false })]);
  }
}
