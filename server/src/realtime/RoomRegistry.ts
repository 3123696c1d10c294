import type { Role } from '@inkhall/core/protocol/projects';
import {
  CLOSE_CODE_ACCESS_LOST,
  CLOSE_CODE_SESSION_ENDED,
  MIN_PRESENCE_INTERVAL_MS,
} from '@inkhall/core/protocol/realtime';
import { CLOSE_CODE_POLICY_VIOLATION, type Connection } from './Connection';
import type { ItemChanges } from './frames';
import { Room, type RoomProject } from './Room';

/** Bounds the memory that one account can hold, and leaves room for accounts shared by many devices. */
export const MAX_SOCKETS_PER_USER = 500;

/** With more rooms sending cursors, each sends less often, so that socket writes do not delay ops. */
export const MAX_FULL_RATE_ROOMS = 25;

/** The rooms of all projects that have an open socket. The routes call it after they commit. */
export class RoomRegistry {
  private readonly rooms = new Map<string, Room>();

  joinRoom(connection: Connection, revision: number, dataEpoch: string): void {
    const { projectId, userId } = connection;
    const socketCount = this.listConnections().filter(other => other.userId === userId).length;
    if (socketCount >= MAX_SOCKETS_PER_USER) {
      connection.closeSocket(
        CLOSE_CODE_POLICY_VIOLATION,
        `Socket count exceeds MAX_SOCKETS_PER_USER ${MAX_SOCKETS_PER_USER}`,
      );
      return;
    }
    const room =
      this.rooms.get(projectId) ?? new Room(revision, dataEpoch, () => this.getBatchIntervalMs());
    this.rooms.set(projectId, room);
    room.advanceRevision(revision);
    room.addConnection(connection);
    connection.startListening({
      onMessage: message => room.handleMessage(connection, message),
      onClose: () => {
        room.removeConnection(connection);
        if (room.connections.size === 0) {
          this.rooms.delete(projectId);
        }
      },
    });
  }

  listConnections(): Connection[] {
    return [...this.rooms.values()].flatMap(room => [...room.connections]);
  }

  advanceRevision(projectId: string, revision: number): void {
    this.rooms.get(projectId)?.advanceRevision(revision);
  }

  broadcastItemChanges(projectId: string, changes: ItemChanges): void {
    this.rooms.get(projectId)?.broadcastItemChanges(changes);
  }

  notifyProjectChanged(project: RoomProject): void {
    const room = this.rooms.get(project.id);
    room?.connections.forEach(connection =>
      room.updateAccess(connection, project, connection.role),
    );
  }

  setMemberRole(project: RoomProject, userId: string, role: Role): void {
    for (const connection of this.listMemberConnections(project.id, userId)) {
      this.rooms.get(project.id)?.updateAccess(connection, project, role);
    }
  }

  closeMemberSockets(projectId: string, userId: string): void {
    for (const connection of this.listMemberConnections(projectId, userId)) {
      connection.closeSocket(CLOSE_CODE_ACCESS_LOST, 'Project not found');
    }
  }

  closeProjectSockets(projectId: string): void {
    for (const connection of this.rooms.get(projectId)?.connections ?? []) {
      connection.closeSocket(CLOSE_CODE_ACCESS_LOST, 'Project not found');
    }
  }

  closeSessionSockets(sessionId: string): void {
    this.listConnections()
      .filter(connection => connection.sessionId === sessionId)
      .forEach(connection => connection.closeSocket(CLOSE_CODE_SESSION_ENDED, 'Session ended'));
  }

  terminateAllSockets(): void {
    this.listConnections().forEach(connection => connection.terminateSocket());
  }

  expireSilentPeers(): void {
    this.rooms.forEach(room => room.expireSilentPeers());
  }

  checkLiveness(): void {
    this.listConnections().forEach(connection => connection.checkLiveness());
  }

  private getBatchIntervalMs(): number {
    const sendingRooms = [...this.rooms.values()].filter(room => room.isSendingPresence);
    return MIN_PRESENCE_INTERVAL_MS * Math.max(sendingRooms.length / MAX_FULL_RATE_ROOMS, 1);
  }

  private listMemberConnections(projectId: string, userId: string): Connection[] {
    const connections = this.rooms.get(projectId)?.connections ?? [];
    return [...connections].filter(connection => connection.userId === userId);
  }
}
