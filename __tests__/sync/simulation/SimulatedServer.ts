import { STATUS_BY_ERROR_CODE } from '@inkhall/core/protocol/errors';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { Op } from '@inkhall/core/protocol/ops';
import { hasWriteAccess, type Role } from '@inkhall/core/protocol/projects';
import type { ServerMessage } from '@inkhall/core/protocol/realtime';
import { commitBatches } from '@inkhall/server/ops/commitBatches';
import { validateOps } from '@inkhall/server/ops/validateOps';
import { cloneDeep, randomInt } from 'es-toolkit';
import { createMemoryStore } from '../../../dev/server/memoryStore/createMemoryStore';
import { createMemoryState } from '../../../dev/server/memoryStore/memoryState';
import { PROJECT_ID, buildProject } from '../../support/factories';

interface RoomMember {
  userId: string;
  sendMessage(message: ServerMessage): void;
  dropConnection(): void;
}

/** One project on the server's real op rules and item store, without HTTP. */
export class SimulatedServer {
  dataEpoch = 'initial';
  lastCommitTimeMs = 0;
  /** The applied ops in revision order. A restore moves the later ones to `rolledBackOps`. */
  readonly appliedOps: Op[] = [];
  readonly rolledBackOps: Op[] = [];
  readonly roomMembers = new Set<RoomMember>();
  private readonly state = createMemoryState();
  private readonly store = createMemoryStore(this.state);
  private readonly rolesByUserId = new Map<string, Role>();
  private backup;

  async createProject() {
    await this.store.projects.insert(buildProject());
    this.createBackup();
  }

  getLiveItems(): CanvasItem[] {
    const records = [...this.getProjectState().itemsById.values()];
    return records.filter(record => !record.deleted).map(record => JSON.parse(record.json));
  }

  getRoomState(userId: string) {
    const role = this.rolesByUserId.get(userId) ?? 'editor';
    return { revision: this.appliedOps.length, dataEpoch: this.dataEpoch, role };
  }

  setRole(userId: string, role: Role) {
    this.rolesByUserId.set(userId, role);
    [...this.roomMembers]
      .filter(member => member.userId === userId)
      .forEach(member =>
        member.sendMessage({ type: 'project_changed', project: buildProject({ role }) }),
      );
  }

  createBackup() {
    this.backup = cloneDeep(this.getProjectState());
  }

  restoreBackup() {
    this.state.projectsById.set(PROJECT_ID, cloneDeep(this.backup));
    this.rolledBackOps.push(...this.appliedOps.splice(this.backup.fields.revision));
    this.dataEpoch = `restored-${Math.random()}`;
    this.roomMembers.forEach(member => member.dropConnection());
  }

  async handleRequest(user, { url, dataEpoch, params, body }) {
    if (dataEpoch !== this.dataEpoch) {
      return { status: STATUS_BY_ERROR_CODE.epoch_changed };
    }
    if (url.endsWith('/items')) {
      const query = {
        sinceRevision: params.since,
        maxItemCount: randomInt(2, 20),
        maxBytes: Infinity,
      };
      const page = await this.store.items.listChangedJson(PROJECT_ID, query);
      return { status: 200, data: page.map(json => JSON.parse(json)) };
    }
    if (!hasWriteAccess(this.getRoomState(user.id).role)) {
      return { status: STATUS_BY_ERROR_CODE.forbidden };
    }
    if (url.endsWith('/batch')) {
      return { status: 200, data: await this.commitOps(user, body.ops) };
    }
    const { revisions, rejection } = await this.commitOps(user, [body]);
    return { status: rejection?.status ?? 200, data: rejection ?? { revision: revisions[0] } };
  }

  private async commitOps(author, candidates: unknown[]) {
    const { ops, rejection } = validateOps(candidates);
    const { results, changes } = await commitBatches(this.store.items, PROJECT_ID, [
      { author, ops },
    ]);
    const [result] = results;
    this.appliedOps.push(
      ...ops.filter((_op, index) => result.revisions[index] > changes.fromRevision),
    );
    if (changes.items.length > 0) {
      this.lastCommitTimeMs = Date.now();
      this.roomMembers.forEach(member => member.sendMessage({ type: 'items_changed', ...changes }));
    }
    return { rejection, ...result };
  }

  private getProjectState() {
    return this.state.projectsById.get(PROJECT_ID);
  }
}
