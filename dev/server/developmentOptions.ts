import path from 'node:path';
import { z } from 'zod';
import type { StandInOptions } from './startStandInServer';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
  DEV_HOST: z.string().min(1).optional(),
  DEV_DATA_DIR: z
    .string()
    .min(1)
    .default(path.join(__dirname, '..', '.data')),
  DEV_DATABASE_URL: z.string().min(1).optional(),
});

/** Returns the options of the stand-in that `npm run dev` and `npm run dev:server` start. */
export function readDevelopmentOptions(): StandInOptions & { dataDirectory: string } {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return {
    port: data.PORT,
    host: data.DEV_HOST,
    dataDirectory: data.DEV_DATA_DIR,
    databaseUrl: data.DEV_DATABASE_URL,
    hasSampleProjects: true,
    hasSingleSignOn: true,
  };
}
