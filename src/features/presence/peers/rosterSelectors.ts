import { partition, uniqBy } from 'es-toolkit';
import type { PresentPeer, RosterState } from './Roster';

/** Returns one connection for each other user, with the presenter's first. */
export function selectOtherUsers(
  { peers, presenter }: RosterState,
  ownUserId: string,
): PresentPeer[] {
  const otherPeers = peers.filter(peer => peer.userId !== ownUserId);
  const orderedPeers = partition(otherPeers, peer => peer.connectionId === presenter?.connectionId);
  return uniqBy(orderedPeers.flat(), peer => peer.userId);
}

/** Counts the users who follow this device. */
export function countFollowers({ peers, ownConnectionId }: RosterState): number {
  const followers = peers.filter(peer => peer.followedConnectionId === ownConnectionId);
  return uniqBy(followers, peer => peer.userId).length;
}
