import type { z } from 'zod';
import type { Logger } from '../../../shared/logging/logger';
import type { KeyValueStorage } from '../../../shared/platform/types';
import { ConnectionError } from './ConnectionError';

/** One JSON value under `key`, validated on read. */
export class StoredValue<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Resolves with null for an unreadable value too, so that it never keeps the app from starting. */
  async readValue(logger: Logger): Promise<Value | null> {
    try {
      const json = await this.storage.getItem(this.key);
      return json === null ? null : this.schema.parse(JSON.parse(json));
    } catch (error) {
      logger.logError(`Reading key ${this.key} failed`, error);
      return null;
    }
  }

  /** A null `value` removes the key. */
  async writeValue(value: Value | null): Promise<void> {
    try {
      if (value === null) {
        await this.storage.removeItem(this.key);
      } else {
        await this.storage.setItem(this.key, JSON.stringify(value));
      }
    } catch (error) {
      throw new ConnectionError(
        'storageFailed',
        `Writing key ${this.key} failed: ${String(error)}`,
      );
    }
  }
}
