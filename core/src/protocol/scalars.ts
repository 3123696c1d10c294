import { z } from 'zod';

/** A UUID of any version, in lower case so that ids compare equal as strings. */
export const idSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

export const revisionSchema = z.int().nonnegative();

export type JsonObject = Record<string, unknown>;

/** Accepts any JSON object without copying it, which preserves unknown keys. */
export const jsonObjectSchema = z.custom<JsonObject>(
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
  'Expected a JSON object',
);
