import { randomUUID } from 'node:crypto';
import type { MetadataStore } from './store/types';

/** Makes every phone reload its projects. */
export function startDataEpoch(metadata: MetadataStore): Promise<void> {
  return metadata.set('dataEpoch', randomUUID());
}

/** Includes the storage id, so that a restored dump is noticed even when nobody starts an epoch. */
async function readDataEpoch(metadata: MetadataStore): Promise<string> {
  return `${await metadata.get('dataEpoch')}.${await metadata.getStorageId()}`;
}

/** The stored epoch, cached because every request is compared with it. */
export class DataEpoch {
  private constructor(
    private readonly metadata: MetadataStore,
    private cachedValue: string,
  ) {}

  static async load(metadata: MetadataStore): Promise<DataEpoch> {
    if ((await metadata.get('dataEpoch')) === undefined) {
      await startDataEpoch(metadata);
    }
    return new DataEpoch(metadata, await readDataEpoch(metadata));
  }

  get value(): string {
    return this.cachedValue;
  }

  async reloadValue(): Promise<void> {
    this.cachedValue = await readDataEpoch(this.metadata);
  }
}
