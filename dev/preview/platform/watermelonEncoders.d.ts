// WatermelonDB ships no types for the SQL encoder that a custom SQLite adapter needs.
declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type { AppSchema } from '@nozbe/watermelondb/Schema';
  import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';

  export function encodeSchema(schema: AppSchema): string;
  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}
