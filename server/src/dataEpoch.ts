import { randomUUID } from 'node:crypto';
import type { MetadataStore } from './store/types';

/** Stores and returns a new epoch, which makes every phone reload its projects. */
export async function startDataEpoch(metadata: MetadataStore): Promise<string> {
  const epoch = randomUUID();
  await metadata.set('dataEpoch', epoch);
  return epoch;
}

async function readOrStartDataEpoch(metadata: MetadataStore): Promise<string> {
  return (await metadata.get('dataEpoch')) ?? startDataEpoch(metadata);
}

/** The stored epoch, cached because every request is compared with it. */
export class DataEpoch {
  private constructor(
    private readonly metadata: MetadataStore,
    private cachedValue: string,
  ) {}

  static async load(metadata: MetadataStore): Promise<DataEpoch> {
    return new DataEpoch(metadata, await readOrStartDataEpoch(metadata));
  }

  get value(): string {
    return this.cachedValue;
  }

  async reloadValue(): Promise<void> {
    this.cachedValue = await readOrStartDataEpoch(this.metadata);
  }
}
