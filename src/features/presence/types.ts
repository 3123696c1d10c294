import type { Account } from '../../shared/api/account';
import type { DeviceStateStore } from '../../shared/platform/deviceState';
import type { Emitter } from '../../shared/utils/emitter';
import type { CanvasController } from '../canvas/types';
import type { Editor } from '../editor/types';
import type { ProjectSession } from '../sync/types';
import type { Roster } from './peers/Roster';

export interface PresenceDependencies {
  session: ProjectSession;
  canvas: CanvasController;
  editor: Editor;
  account: Pick<Account, 'user'>;
  deviceState: DeviceStateStore;
}

/** Something that the user is told in a toast. */
export type PresenceNotice =
  | { type: 'presentingUnavailable' | 'presentationInterrupted' }
  | { type: 'alreadyPresenting' | 'followedUserLeft' | 'presentationEnded'; displayName: string };

/** What the parts of the presence feature share. */
export interface PresenceContext extends PresenceDependencies {
  roster: Roster;
  notices: Emitter<PresenceNotice>;
}

export type PresenceMode = 'idle' | 'presenting' | 'following';
