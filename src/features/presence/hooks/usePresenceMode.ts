import { useStore } from 'zustand';
import type { PresenceController } from '../createPresenceController';
import type { PresenceMode } from '../types';

export function usePresenceMode(presence: PresenceController): PresenceMode {
  return useStore(presence.mode);
}
