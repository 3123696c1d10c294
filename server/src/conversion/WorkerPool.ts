import workerpool, { type Pool } from 'workerpool';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';
import { JOB_TIMEOUT_MS } from './JobQueue';
import { addMemoryLimit } from './memoryLimit';

/** Below the process's memory limit, so that V8 collects garbage before an allocation fails. */
const MAX_HEAP_MEGABYTES = 1024;

/** A worker retains the memory of its largest task until it exits. Longer than any task. */
export const IDLE_TIMEOUT_MS = 10 * 60_000;

/** An HttpError that a task threw. Its class is lost between processes. */
const refusalSchema = z.object({
  code: z.enum(['not_found', 'too_large', 'unsupported_type', 'invalid_request']),
  message: z.string(),
});

type TaskTable = Record<string, (...parameters: never[]) => Promise<unknown>>;

function createProcessPool(scriptPath: string, maxWorkers: number): Pool {
  const [execPath, ...execArgv] = addMemoryLimit([
    process.execPath,
    `--require=${require.resolve('tsx/cjs')}`,
    `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
  ]);
  // The server's own environment holds the database password.
  const env = { HOME: process.env.HOME, TMPDIR: process.env.TMPDIR };
  return workerpool.pool(scriptPath, {
    workerType: 'process',
    maxWorkers,
    forkOpts: { execPath, execArgv, env },
  });
}

/**
 * Runs the tasks of a worker script in child processes, which start on first use. Unlike a
 * thread, a process can be killed inside a native decoder, and its crash spares the server.
 */
export class WorkerPool<Tasks extends TaskTable> {
  private pool: Pool | null = null;
  private idleTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly scriptPath: string,
    private readonly maxWorkers: number,
    private readonly timeoutMs = JOB_TIMEOUT_MS,
  ) {}

  async runTask<Name extends keyof Tasks & string>(
    taskName: Name,
    ...parameters: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    this.requireOpenPool();
    this.pool ??= createProcessPool(this.scriptPath, this.maxWorkers);
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => {
      this.stopWorkers().catch(process.emitWarning);
    }, IDLE_TIMEOUT_MS);
    try {
      return await this.pool.exec<Tasks[Name]>(taskName, parameters).timeout(this.timeoutMs);
    } catch (error) {
      this.requireOpenPool();
      throw this.translateError(taskName, error);
    }
  }

  close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.idleTimer);
    return this.stopWorkers();
  }

  private async stopWorkers(): Promise<void> {
    const { pool } = this;
    this.pool = null;
    await pool?.terminate(true);
  }

  private requireOpenPool(): void {
    if (this.isClosed) {
      throw new HttpError('unavailable', 'The server is shutting down');
    }
  }

  private translateError(taskName: string, error: unknown): unknown {
    if (error instanceof workerpool.Promise.TimeoutError) {
      return new HttpError('too_large', `Task ${taskName} exceeded timeoutMs ${this.timeoutMs}`);
    }
    if (error instanceof workerpool.TerminateError) {
      return new HttpError('too_large', `Task ${taskName} crashed or exceeded its memory limit`);
    }
    const refusal = refusalSchema.safeParse(error);
    return refusal.success ? new HttpError(refusal.data.code, refusal.data.message) : error;
  }
}
