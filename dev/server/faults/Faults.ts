import { Server as TlsServer } from 'node:tls';
import { revalidateSockets } from '@inkhall/server/auth/revalidateSockets';
import type { ServerContext } from '@inkhall/server/context';
import { startDataEpoch } from '@inkhall/server/dataEpoch';
import type { App } from '@inkhall/server/http/types';
import { computePin } from '@inkhall/server/startup/pins';
import type { CertificateAuthority } from '../CertificateAuthority';
import type { MemoryState } from '../memoryStore/memoryState';
import type { FaultRule, FaultRules } from './FaultRules';

type Backup = MemoryState['projectsById'];

interface FaultTargets {
  app: App;
  context: ServerContext;
  rules: FaultRules;
  authority: CertificateAuthority;
  /** Null with the PostgreSQL store. */
  memoryState: MemoryState | null;
}

/** Everything that the stand-in can be told to do wrong. */
export class Faults {
  constructor(private readonly targets: FaultTargets) {}

  /** Returns a function that removes the rule. */
  addRule(rule: FaultRule): () => void {
    return this.targets.rules.addRule(rule);
  }

  clearRules(): void {
    this.targets.rules.clearRules();
  }

  dropSockets(): void {
    this.targets.context.rooms.terminateAllSockets();
  }

  /** Drops HTTP connections as well as sockets. */
  dropConnections(): void {
    this.targets.app.server.closeAllConnections();
    this.dropSockets();
  }

  /** Adds the next key of `rotateKey` to `pinnedKeys`, as a planned rotation does. */
  async publishNextKey(): Promise<void> {
    const { authority, context } = this.targets;
    const { cert } = await authority.issueNextCertificate();
    context.settings.pinnedKeys.push(computePin(cert));
  }

  /** Switches to another key from the same CA, publishes only its pin and closes all connections. */
  async rotateKey(): Promise<void> {
    const { app, authority, context } = this.targets;
    const identity = await authority.rotateKey();
    context.settings.pinnedKeys = [computePin(identity.cert)];
    if (app.server instanceof TlsServer) {
      app.server.setSecureContext(identity);
    }
    this.dropConnections();
  }

  /** Makes every request a 401 until its client refreshes. */
  expireAccessTokens(): void {
    for (const accessToken of this.getMemoryState().accessTokensByHash.values()) {
      accessToken.expiresAt = new Date(0).toISOString();
    }
  }

  /** Makes the user's next refresh a refusal. */
  async endSessions(userId: string): Promise<void> {
    const { context } = this.targets;
    await context.store.sessions.deleteByUser(userId);
    await revalidateSockets(context);
  }

  createBackup(): Backup {
    return structuredClone(this.getMemoryState().projectsById);
  }

  /** Rolls all projects back to `backup` and starts a new data epoch. Sessions remain valid. */
  async restoreBackup(backup: Backup): Promise<void> {
    const { projectsById } = this.getMemoryState();
    projectsById.clear();
    structuredClone(backup).forEach((project, projectId) => projectsById.set(projectId, project));
    await this.startDataEpoch();
  }

  async startDataEpoch(): Promise<void> {
    const { context } = this.targets;
    await startDataEpoch(context.store.metadata);
    await revalidateSockets(context);
  }

  private getMemoryState(): MemoryState {
    if (!this.targets.memoryState) {
      throw new Error('This fault requires the in-memory store, but openStore is set');
    }
    return this.targets.memoryState;
  }
}
