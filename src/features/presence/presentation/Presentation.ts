import { createStore } from 'zustand';
import { canWriteProject } from '../../sync/canWriteProject';
import type { PresenceContext } from '../types';

/** How long after losing the presenter slot a presentation still resumes by itself. */
export const RESUME_TIMEOUT_MS = 60_000;

interface PresentationState {
  /** `resuming` has lost the slot, to a dropped socket or to silence in the background. */
  status: 'idle' | 'requested' | 'presenting' | 'resuming';
}

export function selectIsPresenting({ status }: PresentationState): boolean {
  return status === 'presenting' || status === 'resuming';
}

/** This user's claim on the room's presenter slot. */
export class Presentation {
  readonly state = createStore<PresentationState>(() => ({ status: 'idle' }));

  private readonly cleanups: (() => void)[];
  private resumeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: PresenceContext) {
    const { deviceState, roster, session } = context;
    this.cleanups = [
      () => clearTimeout(this.resumeTimer),
      deviceState.subscribe(() => this.reclaimSlot()),
      roster.state.subscribe((current, previous) => {
        if (
          current.presenter !== previous.presenter ||
          current.ownConnectionId !== previous.ownConnectionId
        ) {
          this.handleSlotChange();
        }
      }),
      session.serverMessages.subscribe(message => {
        if (message.type === 'already_presenting') {
          this.setStatus('idle');
          context.notices.emit({ type: 'alreadyPresenting', displayName: message.displayName });
        }
      }),
      session.state.subscribe(sessionState => {
        if (!canWriteProject(sessionState)) {
          this.stopPresenting();
        }
      }),
    ];
  }

  /** The server decides, so that exactly one of two simultaneous requests succeeds. */
  startPresenting(): void {
    const { notices, roster, session } = this.context;
    if (roster.state.getState().ownConnectionId === null) {
      notices.emit({ type: 'presentingUnavailable' });
      return;
    }
    this.setStatus('requested');
    session.sendMessage({ type: 'present_start' });
  }

  stopPresenting(): void {
    if (this.state.getState().status !== 'idle') {
      this.setStatus('idle');
      this.context.session.sendMessage({ type: 'present_stop' });
    }
  }

  dispose(): void {
    this.cleanups.forEach(cleanup => cleanup());
  }

  private setStatus(status: PresentationState['status']): void {
    clearTimeout(this.resumeTimer);
    this.state.setState({ status });
  }

  private handleSlotChange(): void {
    const { ownConnectionId, presenter } = this.context.roster.state.getState();
    const { status } = this.state.getState();
    if (status !== 'idle' && presenter?.connectionId === ownConnectionId) {
      this.setStatus('presenting');
    } else if (status === 'requested' && ownConnectionId === null) {
      this.setStatus('idle');
      this.context.notices.emit({ type: 'presentingUnavailable' });
    } else if (status === 'presenting') {
      this.setStatus('resuming');
      this.resumeTimer = setTimeout(() => this.abandonResume(), RESUME_TIMEOUT_MS);
    }
    this.reclaimSlot();
  }

  private reclaimSlot(): void {
    const { deviceState, session } = this.context;
    if (this.state.getState().status === 'resuming' && deviceState.getState().isForeground) {
      session.sendMessage({ type: 'present_start' });
    }
  }

  private abandonResume(): void {
    this.stopPresenting();
    this.context.notices.emit({ type: 'presentationInterrupted' });
  }
}
