import { jsonObjectSchema, type JsonObject } from '@inkhall/core/protocol/scalars';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Logger } from '../logging/logger';
import type { KeyValueStorage } from '../platform/types';

const STORAGE_KEY = 'preferences';

/** A device-wide setting. The feature that uses it declares it. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface Preferences {
  store: StoreApi<JsonObject>;
  getValue<Value>(preference: Preference<Value>): Value;
  setValue<Value>(preference: Preference<Value>, value: Value): void;
}

/** Returns `storedValue`, or the default when it is missing or fails the schema. */
export function parsePreference<Value>(preference: Preference<Value>, storedValue: unknown): Value {
  const result = preference.schema.safeParse(storedValue);
  return result.success ? result.data : preference.defaultValue;
}

export async function loadPreferences(
  storage: KeyValueStorage,
  logger: Logger,
): Promise<Preferences> {
  const storedJson = (await storage.getItem(STORAGE_KEY)) ?? '{}';
  const store = createStore(() => jsonObjectSchema.parse(JSON.parse(storedJson)));
  store.subscribe(values => {
    storage
      .setItem(STORAGE_KEY, JSON.stringify(values))
      .catch((error: unknown) => logger.logError('Writing preferences failed', error));
  });

  return {
    store,
    getValue: preference => parsePreference(preference, store.getState()[preference.key]),
    setValue: (preference, value) => store.setState({ [preference.key]: value }),
  };
}
