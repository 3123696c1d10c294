import { chunk, meanBy } from 'es-toolkit';
import type { LocalDatabase } from './LocalDatabase';
import type { TableName } from './schema';

const FIRST_PAGE_ROWS = 50;
const MAX_PAGE_ROWS = 500;
/** The JSON length that a phone parses and indexes well within a 50 ms task. */
const TARGET_PAGE_LENGTH = 400_000;
/** Android 7's SQLite accepts 999 parameters in one statement. */
const MAX_IDS_PER_QUERY = 200;

interface RecordRow {
  row_id: number;
  json: string;
}

export interface Partition {
  accountKey: string;
  /** Omitted for records that belong to the whole account. */
  projectId?: string;
}

function getNextPageRowCount(rows: RecordRow[]): number {
  const meanLength = meanBy(rows, row => row.json.length);
  return Math.min(Math.ceil(TARGET_PAGE_LENGTH / meanLength), MAX_PAGE_ROWS);
}

/** The JSON records of one partition of one table. A stored value must not be mutated afterwards. */
export class RecordTable<Value> {
  private readonly accountKey: string;
  private readonly partitionKey: string;

  constructor(
    private readonly database: LocalDatabase,
    private readonly tableName: TableName,
    { accountKey, projectId }: Partition,
  ) {
    this.accountKey = accountKey;
    this.partitionKey = projectId ? `${accountKey}/${projectId}` : accountKey;
  }

  putRecord(recordId: string, value: Value): void {
    const primaryKey = this.getPrimaryKey(recordId);
    this.database.enqueueWrite(`${this.tableName}/${primaryKey}`, () => [
      `insert or replace into ${this.tableName} (id, account_key, partition_key, json) values (?, ?, ?, ?)`,
      [primaryKey, this.accountKey, this.partitionKey, JSON.stringify(value)],
    ]);
  }

  deleteRecord(recordId: string): void {
    const primaryKey = this.getPrimaryKey(recordId);
    this.database.enqueueWrite(`${this.tableName}/${primaryKey}`, () => [
      `delete from ${this.tableName} where id = ?`,
      [primaryKey],
    ]);
  }

  deleteAllRecords(): void {
    this.database.enqueueWrite(`${this.tableName}/${this.partitionKey}`, () => [
      `delete from ${this.tableName} where partition_key = ?`,
      [this.partitionKey],
    ]);
  }

  async countRecords(): Promise<number> {
    const [row] = await this.database.readRows<{ row_count: number }>(this.tableName, [
      `select count(*) as row_count from ${this.tableName} where partition_key = ?`,
      [this.partitionKey],
    ]);
    return row?.row_count ?? 0;
  }

  /** Calls `onPage` with each page of records, while the database already reads the next one. */
  async readPages(onPage: (values: Value[]) => void, signal?: AbortSignal): Promise<void> {
    let rows = await this.readRowsAfter(0, FIRST_PAGE_ROWS);
    for (let lastRow = rows.at(-1); lastRow && !signal?.aborted; lastRow = rows.at(-1)) {
      const nextRows = this.readRowsAfter(lastRow.row_id, getNextPageRowCount(rows));
      onPage(this.parseRows(rows));
      rows = await nextRows;
    }
  }

  async readAllRecords(): Promise<Value[]> {
    const allValues: Value[] = [];
    await this.readPages(values => allValues.push(...values));
    return allValues;
  }

  async readRecords(recordIds: string[]): Promise<Value[]> {
    const values: Value[] = [];
    for (const chunkIds of chunk(recordIds, MAX_IDS_PER_QUERY)) {
      const keys = chunkIds.map(recordId => this.getPrimaryKey(recordId));
      const rows = await this.selectRows(`id in (${keys.map(() => '?').join(', ')})`, keys);
      values.push(...this.parseRows(rows));
    }
    return values;
  }

  private readRowsAfter(rowId: number, rowCount: number): Promise<RecordRow[]> {
    const condition = 'partition_key = ? and rowid > ? order by rowid limit ?';
    return this.selectRows(condition, [this.partitionKey, rowId, rowCount]);
  }

  private selectRows(condition: string, parameters: (string | number)[]): Promise<RecordRow[]> {
    const sql = `select rowid as row_id, json from ${this.tableName} where ${condition}`;
    return this.database.readRows(this.tableName, [sql, parameters]);
  }

  private parseRows(rows: RecordRow[]): Value[] {
    // Only `putRecord` writes this column, so it holds a Value and needs no validation.
    return rows.map(row => JSON.parse(row.json) as Value);
  }

  private getPrimaryKey(recordId: string): string {
    return `${this.partitionKey}/${recordId}`;
  }
}
