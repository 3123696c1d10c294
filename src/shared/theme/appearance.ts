import { z } from 'zod';
import type { Preference } from '../preferences/preferences';

export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;
export type AppearanceSetting = (typeof APPEARANCE_SETTINGS)[number];

export const APPEARANCE_PREFERENCE: Preference<AppearanceSetting> = {
  key: 'appearance',
  schema: z.enum(APPEARANCE_SETTINGS),
  defaultValue: 'system',
};
