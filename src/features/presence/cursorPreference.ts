import { z } from 'zod';
import type { Preference } from '../../shared/preferences/preferences';

export const SHOW_CURSORS_PREFERENCE: Preference<boolean> = {
  key: 'showCursors',
  schema: z.boolean(),
  defaultValue: true,
};
