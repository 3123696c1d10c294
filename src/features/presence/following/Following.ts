import type { Peer } from '@inkhall/core/protocol/realtime';
import { createStore } from 'zustand';
import type { RosterState } from '../peers/Roster';
import { RESUME_TIMEOUT_MS } from '../presentation/Presentation';
import type { PresenceContext } from '../types';
import { trackViewport } from './trackViewport';

/** An offer to follow `peer` with one tap. */
export interface Invitation {
  peer: Peer;
  reason: 'presenting' | 'stopped';
}

interface FollowingState {
  followedPeer: Peer | null;
  invitation: Invitation | null;
}

/** Returns the connection of `target` if it is still in the room, or else another one of the same user. */
function findConnection({ peers, presenter }: RosterState, target: Peer): Peer | undefined {
  const candidates = presenter ? [presenter, ...peers] : peers;
  return (
    candidates.find(peer => peer.connectionId === target.connectionId) ??
    candidates.find(peer => peer.userId === target.userId)
  );
}

/** Whom this user follows, and whom they are invited to follow. */
export class Following {
  readonly state = createStore<FollowingState>(() => ({ followedPeer: null, invitation: null }));

  private readonly cleanups: (() => void)[];
  private stopTracking: (() => void) | null = null;
  /** The followed user who left. Following resumes if they present again before this user touches the canvas. */
  private departure: { userId: string; leftAtMs: number } | null = null;

  constructor(private readonly context: PresenceContext) {
    const { canvas, roster } = context;
    this.cleanups = [
      () => this.stopTracking?.(),
      roster.state.subscribe((current, previous) => this.handleRosterChange(current, previous)),
      canvas.cameraChanges.subscribe(({ isManual }) => {
        if (isManual) {
          this.stopFollowing();
        }
      }),
      canvas.pointerPositions.subscribe(() => {
        this.departure = null;
      }),
    ];
  }

  startFollowing(peer: Peer): void {
    this.setFollowedPeer(peer, null);
  }

  followPresenter(): void {
    const { presenter } = this.context.roster.state.getState();
    if (presenter) {
      this.startFollowing(presenter);
    }
  }

  /** Stops at the user's request, and offers to resume. */
  stopFollowing(): void {
    const { followedPeer } = this.state.getState();
    if (followedPeer) {
      this.setFollowedPeer(null, { peer: followedPeer, reason: 'stopped' });
    }
  }

  dismissInvitation(): void {
    this.state.setState({ invitation: null });
  }

  dispose(): void {
    this.cleanups.forEach(cleanup => cleanup());
  }

  private setFollowedPeer(followedPeer: Peer | null, invitation: Invitation | null): void {
    const connectionId = followedPeer?.connectionId ?? null;
    this.departure = null;
    this.stopTracking?.();
    this.state.setState({ followedPeer, invitation });
    this.context.session.sendMessage({ type: 'follow', connectionId });
    this.stopTracking = connectionId === null ? null : trackViewport(this.context, connectionId);
  }

  private handleRosterChange(roster: RosterState, previousRoster: RosterState): void {
    const { invitation } = this.state.getState();
    if (invitation) {
      const peer = findConnection(roster, invitation.peer);
      this.state.setState({ invitation: peer ? { ...invitation, peer } : null });
    }
    // An offline follower keeps the followed peer, and looks for them again after reconnecting.
    if (roster.ownConnectionId === null) {
      return;
    }
    this.confirmFollowedPeer(roster, roster.ownConnectionId !== previousRoster.ownConnectionId);
    if (roster.presenter?.connectionId === previousRoster.presenter?.connectionId) {
      return;
    }
    if (roster.presenter) {
      this.handlePresentationStart(roster.presenter, roster.ownConnectionId);
    } else if (previousRoster.presenter) {
      this.handlePresentationEnd(previousRoster.presenter);
    }
  }

  private confirmFollowedPeer(roster: RosterState, hasReconnected: boolean): void {
    const { followedPeer } = this.state.getState();
    if (!followedPeer) {
      return;
    }
    const { userId, displayName, connectionId } = followedPeer;
    const connection = findConnection(roster, followedPeer);
    if (!connection) {
      this.setFollowedPeer(null, null);
      this.departure = { userId, leftAtMs: performance.now() };
      this.context.notices.emit({ type: 'followedUserLeft', displayName });
    } else if (hasReconnected || connection.connectionId !== connectionId) {
      this.startFollowing(connection);
    }
  }

  private handlePresentationStart(presenter: Peer, ownConnectionId: string): void {
    const { departure } = this;
    const isFollowed = presenter.userId === this.state.getState().followedPeer?.userId;
    const hasReturned =
      presenter.userId === departure?.userId &&
      performance.now() - departure.leftAtMs < RESUME_TIMEOUT_MS;

    if (presenter.connectionId === ownConnectionId) {
      this.setFollowedPeer(null, null);
    } else if (isFollowed || hasReturned) {
      this.startFollowing(presenter);
    } else if (presenter.userId !== this.context.account.user.id) {
      this.state.setState({ invitation: { peer: presenter, reason: 'presenting' } });
    }
  }

  private handlePresentationEnd({ userId, displayName }: Peer): void {
    const { followedPeer, invitation } = this.state.getState();
    if (followedPeer?.userId === userId) {
      this.setFollowedPeer(null, null);
      this.context.notices.emit({ type: 'presentationEnded', displayName });
    } else if (invitation?.peer.userId === userId) {
      this.dismissInvitation();
    }
  }
}
