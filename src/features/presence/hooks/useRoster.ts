import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { PresenceController } from '../createPresenceController';
import type { PresentPeer } from '../peers/Roster';
import { selectOtherUsers } from '../peers/rosterSelectors';

export function useIsInRoom({ roster }: PresenceController): boolean {
  return useStore(roster.state, state => state.ownConnectionId !== null);
}

export function useOtherUsers({ account, roster }: PresenceController): PresentPeer[] {
  return useStore(
    roster.state,
    useShallow(state => selectOtherUsers(state, account.user.id)),
  );
}
