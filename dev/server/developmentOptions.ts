import path from 'node:path';
import { parseSettings } from '@inkhall/server/startup/environment';
import { openPostgresStore } from '@inkhall/server/store/postgres/openPostgresStore';
import { z } from 'zod';
import type { StandInOptions } from './startStandInServer';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
  DEV_HOST: z.string().optional(),
  DEV_DATA_DIR: z.string().default(path.join(__dirname, '..', '.data')),
  DEV_DATABASE_URL: z.string().optional(),
});

/** Returns the options of the stand-in that `npm run dev` and `npm run dev:server` start. */
export function readDevelopmentOptions(): StandInOptions & { dataDirectory: string } {
  const environment = parseSettings(environmentSchema, process.env);
  const databaseUrl = environment.DEV_DATABASE_URL;
  return {
    port: environment.PORT,
    host: environment.DEV_HOST,
    dataDirectory: environment.DEV_DATA_DIR,
    openStore: databaseUrl ? () => openPostgresStore(databaseUrl) : undefined,
    hasSampleProjects: true,
    hasSingleSignOn: true,
  };
}
