import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import type { Variables } from '@inkhall/server/startup/environment';
import { z } from 'zod';
import { CertificateAuthority } from './CertificateAuthority';

const SERVER_SOURCE_DIRECTORY = path.join(__dirname, '../../server/src');

const startLineSchema = z.object({ pid: z.int(), listenUrl: z.string() });

/** The files and settings of a production server. */
export interface Deployment {
  /** The working directory of its processes, so that they do not read the developer's `.env`. */
  directory: string;
  variables: Variables;
  caCertificatePem: string;
  removeFiles(): Promise<void>;
}

interface ServerProcess {
  pid: number;
  /** The address of the listener. PUBLIC_URL has no port, because the port is chosen at startup. */
  baseUrl: string;
  /** Resolves with the exit code, which is null when the signal killed the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function createDeployment(databaseUrl: string): Promise<Deployment> {
  const directory = await mkdtemp(path.join(tmpdir(), 'inkhall-deployment-'));
  const authority = await CertificateAuthority.open(directory, 'localhost');
  const { cert, key } = await authority.issueCertificate();
  const variables = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://localhost',
    HOST: '127.0.0.1',
    PORT: '0',
    ASSET_DIR: path.join(directory, 'assets'),
    TLS_CERT_FILE: path.join(directory, 'certificate.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
  await writeFile(variables.TLS_CERT_FILE, cert);
  await writeFile(variables.TLS_KEY_FILE, key);
  return {
    directory,
    variables,
    caCertificatePem: authority.certificatePem,
    removeFiles: () => rm(directory, { recursive: true }),
  };
}

function spawnEntryPoint(
  deployment: Deployment,
  entryFile: string,
  commandArguments: string[] = [],
): ChildProcessByStdio<null, Readable, Readable> {
  const entryPath = path.join(SERVER_SOURCE_DIRECTORY, entryFile);
  return spawn(
    process.execPath,
    ['--import', require.resolve('tsx'), entryPath, ...commandArguments],
    {
      cwd: deployment.directory,
      env: { ...process.env, LOG_LEVEL: 'info', ...deployment.variables },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
}

/** Runs the entry point of `npm run server`. Rejects with its error output when it does not start. */
export function startServerProcess(deployment: Deployment): Promise<ServerProcess> {
  const child = spawnEntryPoint(deployment, 'main.ts');
  const termination = Promise.all([readText(child.stderr), once(child, 'exit')]);

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await termination;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"Server started"')) {
        const { pid, listenUrl } = startLineSchema.parse(JSON.parse(line));
        resolve({ pid, baseUrl: listenUrl, stopProcess });
      }
    });
    termination.then(([errorOutput]) => reject(new Error(errorOutput)), reject);
  });
}

/** Runs the entry point of `npm run admin`. Resolves with its output, or rejects with its error output. */
export async function runAdminProcess(
  deployment: Deployment,
  commandArguments: string[],
): Promise<string> {
  const child = spawnEntryPoint(deployment, 'admin/main.ts', commandArguments);
  const [output, errorOutput] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'exit'),
  ]);
  if (child.exitCode !== 0) {
    throw new Error(errorOutput);
  }
  return output;
}
