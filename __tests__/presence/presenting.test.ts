import { PRESENCE_TIMEOUT_MS } from '@inkhall/core/protocol/realtime';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { RESUME_TIMEOUT_MS } from '../../src/features/presence/presentation/Presentation';
import { buildProject } from '../support/factories';
import { advanceClock, openTestPresence } from './openTestPresence';

const { owner, editor } = TEST_ACCOUNTS;
const REFUSAL = { type: 'alreadyPresenting', displayName: editor.displayName };

let fixture;
let peer;

beforeEach(async () => {
  fixture = await openTestPresence();
  peer = await fixture.addPeer(editor);
});

const getStatus = () => fixture.presence.presentation.state.getState().status;
const getAnnouncedPresenter = () => peer.listMessages('presenter_changed').at(-1).presenter;

function startPresenting() {
  fixture.presence.presentation.startPresenting();
  return advanceClock();
}

test('the later of two simultaneous requests is refused', async () => {
  peer.sendMessage({ type: 'present_start' });

  await startPresenting();

  expect(getStatus()).toBe('idle');
  expect(fixture.notices).toEqual([REFUSAL]);
});

test('a request that loses its connection is reported as unavailable', async () => {
  fixture.presence.presentation.startPresenting();

  await fixture.setNetworkConnected(false);

  expect(getStatus()).toBe('idle');
  expect(fixture.notices).toEqual([{ type: 'presentingUnavailable' }]);
});

describe('while presenting', () => {
  beforeEach(async () => {
    await startPresenting();
  });

  test('the editor is suspended until Stop', () => {
    expect(fixture.editor.state.getState().canEdit).toBe(false);
    fixture.presence.presentation.stopPresenting();
    expect(fixture.editor.state.getState().canEdit).toBe(true);
  });

  test('Stop frees the slot', () => {
    fixture.presence.presentation.stopPresenting();

    expect(getAnnouncedPresenter()).toBeNull();
  });

  test('a dropped socket resumes on the new connection', async () => {
    fixture.ownSockets[0].terminate();

    await advanceClock(5000);

    expect(getStatus()).toBe('presenting');
    expect(getAnnouncedPresenter().connectionId).toBe(fixture.ownSockets[1].connectionId);
  });

  test('a slot that expired in the background is reclaimed in the foreground', async () => {
    fixture.deviceState.setState({ isForeground: false });
    await advanceClock(PRESENCE_TIMEOUT_MS);
    fixture.rooms.expireSilentPeers();
    await advanceClock();
    expect(getAnnouncedPresenter()).toBeNull();

    fixture.deviceState.setState({ isForeground: true });
    await advanceClock();

    expect(getAnnouncedPresenter()).toMatchObject({ userId: owner.id });
  });

  test('the presentation ends when someone took the slot during an outage', async () => {
    await fixture.setNetworkConnected(false);
    peer.sendMessage({ type: 'present_start' });

    await fixture.setNetworkConnected(true);

    expect(getStatus()).toBe('idle');
    expect(fixture.notices).toEqual([REFUSAL]);
  });

  test('the presentation ends after RESUME_TIMEOUT_MS offline', async () => {
    await fixture.setNetworkConnected(false);

    await advanceClock(RESUME_TIMEOUT_MS);

    expect(getStatus()).toBe('idle');
    expect(fixture.notices).toEqual([{ type: 'presentationInterrupted' }]);
  });

  test('a presentation that was stopped offline does not resume', async () => {
    await fixture.setNetworkConnected(false);
    fixture.presence.presentation.stopPresenting();

    await fixture.setNetworkConnected(true);

    expect(getAnnouncedPresenter()).toBeNull();
  });

  test('becoming a viewer ends the presentation', async () => {
    fixture.rooms.setMemberRole(buildProject(), owner.id, 'viewer');

    await advanceClock();

    expect(getStatus()).toBe('idle');
  });
});
