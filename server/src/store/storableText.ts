import { z } from 'zod';

const UNPAIRED_SURROGATE_PATTERN = /\p{Surrogate}/u;

/** Text that a PostgreSQL `text` column stores unchanged. Items need no check: JSON escapes both cases. */
export const storableTextSchema = z
  .string()
  .refine(
    text => !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text),
    'contains U+0000 or an unpaired surrogate',
  );
