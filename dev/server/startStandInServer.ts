import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TokenResponse, User } from '@inkhall/core/protocol/accounts';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { startSession } from '@inkhall/server/auth/sessions';
import { buildServer } from '@inkhall/server/buildServer';
import { createServerContext, type ServerContext } from '@inkhall/server/context';
import { handleUnknownRoute } from '@inkhall/server/http/errorHandler';
import type { LogSettings } from '@inkhall/server/http/logging';
import type { App } from '@inkhall/server/http/types';
import { computePin } from '@inkhall/server/startup/pins';
import type { Store } from '@inkhall/server/store/types';
import { CertificateAuthority } from './CertificateAuthority';
import { addFaultHooks, summarizeRequest } from './faults/faultHooks';
import { registerFaultRoutes } from './faults/faultRoutes';
import { FaultRules, type RequestSummary } from './faults/FaultRules';
import { Faults } from './faults/Faults';
import { addSingleSignOn } from './identityProvider/addSingleSignOn';
import { createMemoryStore } from './memoryStore/createMemoryStore';
import type { MemoryState } from './memoryStore/memoryState';
import { persistState, readStateFile } from './memoryStore/stateFile';
import { addSampleProjects } from './samples/addSampleProjects';
import {
  DEFAULT_LIFETIMES,
  commitEdits,
  listLiveItems,
  seedProject,
  seedTestAccounts,
  type ProjectSeed,
  type SeededProject,
} from './seed';

export interface StandInOptions {
  /** The default, 0, selects a free port. */
  port?: number;
  /** A LAN address or name, for a real phone. The default is loopback. */
  host?: string;
  /** A sub-path such as `/tools/board`. */
  basePath?: string;
  /** Holds the state and `ca.pem` between runs. The default is a directory that `close` removes. */
  dataDirectory?: string;
  /** Replaces the in-memory store. */
  openStore?(): Promise<Store>;
  hasSampleProjects?: boolean;
  hasSingleSignOn?: boolean;
  trustedProxies?: string[];
  log?: LogSettings;
}

export interface StandInServer {
  baseUrl: string;
  caCertificatePem: string;
  store: Store;
  context: ServerContext;
  faults: Faults;
  /** Every request received so far, oldest first. */
  requests: RequestSummary[];
  seedProject(seed?: ProjectSeed): Promise<SeededProject>;
  /** Commits and broadcasts `edits` as if from another phone. */
  commitEdits(projectId: string, author: User, edits: ItemEdit[]): Promise<CanvasItem[]>;
  listLiveItems(projectId: string): Promise<CanvasItem[]>;
  /** Signs `user` in without a password. */
  startSession(user: User): Promise<TokenResponse>;
  close(): Promise<void>;
}

async function openStore(
  options: StandInOptions,
  dataDirectory: string,
): Promise<{ store: Store; memoryState: MemoryState | null }> {
  if (options.openStore) {
    return { store: await options.openStore(), memoryState: null };
  }
  const memoryState = readStateFile(dataDirectory);
  return { store: createMemoryStore(memoryState), memoryState };
}

async function seedStore(context: ServerContext, options: StandInOptions): Promise<void> {
  const isStoreNew = await seedTestAccounts(context.store);
  if (isStoreNew && options.hasSampleProjects) {
    await addSampleProjects(context);
  }
}

/** Records each request, and refuses one outside `basePath` as a reverse proxy would. */
function addRequestRecorder(app: App, requests: RequestSummary[], basePath: string): void {
  app.addHook('onRequest', async request => {
    requests.push(summarizeRequest(request));
    if (!request.originalUrl.startsWith(`${basePath}/`)) {
      handleUnknownRoute();
    }
  });
}

/** Starts the real routes over https, with a generated certificate, test logins and fault injection. */
export async function startStandInServer(options: StandInOptions = {}): Promise<StandInServer> {
  const { port = 0, host = 'localhost', basePath = '', log = { level: 'error' } } = options;
  const dataDirectory = path.resolve(
    options.dataDirectory ?? (await mkdtemp(path.join(tmpdir(), 'inkhall-'))),
  );
  const assetDirectory = path.join(dataDirectory, 'assets');
  await mkdir(assetDirectory, { recursive: true });

  const authority = await CertificateAuthority.open(dataDirectory, host);
  const tls = await authority.issueCertificate();
  const { store, memoryState } = await openStore(options, dataDirectory);
  const context = await createServerContext(store, {
    publicUrl: `https://${host}${basePath}`,
    pinnedKeys: [computePin(tls.cert)],
    assetDirectory,
    ...DEFAULT_LIFETIMES,
  });
  await seedStore(context, options);

  const rules = new FaultRules();
  const requests: RequestSummary[] = [];
  const app = await buildServer(context, {
    tls,
    log,
    trustedProxies: options.trustedProxies ?? [],
    extendApp: scope => {
      addRequestRecorder(scope, requests, basePath);
      addFaultHooks(scope, rules);
      if (options.hasSingleSignOn) {
        addSingleSignOn(scope, context.settings, authority.certificatePem);
      }
      if (memoryState && options.dataDirectory) {
        persistState(scope, dataDirectory, memoryState);
      }
    },
  });
  const faults = new Faults({ app, context, rules, authority, memoryState });
  registerFaultRoutes(app, faults);
  const address = await app.listen({ port, host: host === 'localhost' ? '127.0.0.1' : host });
  context.settings.publicUrl = `https://${host}:${new URL(address).port}${basePath}`;

  return {
    baseUrl: context.settings.publicUrl,
    caCertificatePem: authority.certificatePem,
    store,
    context,
    faults,
    requests,
    seedProject: seed => seedProject(context, seed),
    commitEdits: (projectId, author, edits) => commitEdits(context, projectId, author, edits),
    listLiveItems: projectId => listLiveItems(store, projectId),
    startSession: user => startSession(context, user),
    async close() {
      faults.dropConnections();
      await app.close();
      await store.close();
      if (!options.dataDirectory) {
        await rm(dataDirectory, { recursive: true, force: true });
      }
    },
  };
}
