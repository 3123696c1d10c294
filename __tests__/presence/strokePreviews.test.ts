import { MAX_SOCKET_FRAME_BYTES } from '@inkhall/core/protocol/limits';
import { PRESENCE_TIMEOUT_MS } from '@inkhall/core/protocol/realtime';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import {
  MAX_REMOTE_STROKES,
  MAX_REMOTE_STROKE_POINTS,
} from '../../src/features/presence/previews/RemoteStrokes';
import { buildPreviewMessage } from '../server/realtime/messages';
import { PROJECT_ID, buildStroke } from '../support/factories';
import { advanceClock, openTestPresence } from './openTestPresence';

let fixture;
let peer;

beforeEach(async () => {
  fixture = await openTestPresence();
  peer = await fixture.addPeer(TEST_ACCOUNTS.editor);
});

describe('sending', () => {
  async function drawThrough(...xValues) {
    fixture.editor.setTool('pen');
    for (const [index, x] of xValues.entries()) {
      fixture.sendPointer(index === 0 ? 'down' : 'move', { x, y: 0 });
      await advanceClock(100);
    }
  }

  test('each message holds only the new points', async () => {
    await drawThrough(10, 20, 30);

    expect(peer.listMessages('stroke_preview')).toMatchObject([
      { startIndex: 0, points: [[10, 0, 0.5]] },
      { startIndex: 1, points: [[20, 0, 0.5]] },
      { startIndex: 2, points: [[30, 0, 0.5]] },
    ]);
  });

  test('the preview has the id of the saved item', async () => {
    await drawThrough(10, 20);

    fixture.sendPointer('up', { x: 20, y: 0 });

    const [{ itemId }] = peer.listMessages('stroke_preview');
    expect(fixture.session.getItem(itemId)).toMatchObject({ type: 'stroke' });
  });

  test('a second finger makes peers discard the preview', async () => {
    await drawThrough(10);

    fixture.sendPointer('cancel', { x: 10, y: 0 });

    const [{ itemId }] = peer.listMessages('stroke_preview');
    expect(peer.listMessages('stroke_cancel')).toMatchObject([{ itemId }]);
  });

  test('a backlog of points is split into frames below MAX_SOCKET_FRAME_BYTES', async () => {
    const { itemId, color, width } = buildPreviewMessage();
    const points = Array(5000).fill([-9_999_999.5, -9_999_999.5, 0.55]);

    fixture.editor.penProgress.emit({ type: 'extend', stroke: { itemId, color, width, points } });
    await advanceClock();

    expect(peer.listMessages('stroke_preview').flatMap(message => message.points)).toEqual(points);
    expect(Math.max(...peer.frames.map(frame => frame.length))).toBeLessThan(
      MAX_SOCKET_FRAME_BYTES,
    );
  });
});

describe('receiving', () => {
  const preview = buildPreviewMessage();
  const listStrokes = () => [...fixture.presence.remoteStrokes.records.state.getState().values()];

  function sendFromPeer(...messages) {
    messages.forEach(message => peer.sendMessage(message));
    return advanceClock();
  }

  function commitStroke() {
    const items = [buildStroke({ id: preview.itemId, revision: 2 })];
    fixture.rooms.broadcastItemChanges(PROJECT_ID, { fromRevision: 0, toRevision: 2, items });
    return advanceClock();
  }

  test('new points extend the preview', async () => {
    await sendFromPeer(preview, { ...preview, startIndex: 1, points: [[3, 4, 0.5]] });

    expect(listStrokes()).toMatchObject([{ points: [...preview.points, [3, 4, 0.5]] }]);
  });

  test('the preview ends with the tile update that draws the saved item', async () => {
    const runAfterTileUpdate = jest
      .spyOn(fixture.canvas, 'runAfterTileUpdate')
      .mockImplementation();
    await sendFromPeer(preview);

    await commitStroke();
    expect(listStrokes()).toHaveLength(1);
    runAfterTileUpdate.mock.calls.forEach(([callback]) => callback());
    expect(listStrokes()).toEqual([]);
  });

  test('a preview that arrives after its saved item is ignored', async () => {
    await commitStroke();

    await sendFromPeer(preview);

    expect(listStrokes()).toEqual([]);
  });

  test('stroke_cancel removes the preview', async () => {
    await sendFromPeer(preview, { type: 'stroke_cancel', itemId: preview.itemId });

    expect(listStrokes()).toEqual([]);
  });

  test('a preview that is never saved expires', async () => {
    await sendFromPeer(preview);

    await advanceClock(PRESENCE_TIMEOUT_MS);

    expect(listStrokes()).toEqual([]);
  });

  test('at most MAX_REMOTE_STROKES previews are held', async () => {
    await sendFromPeer(
      ...Array.from({ length: MAX_REMOTE_STROKES + 5 }, () => buildPreviewMessage()),
    );

    expect(listStrokes()).toHaveLength(MAX_REMOTE_STROKES);
  });

  test('a preview stops growing at MAX_REMOTE_STROKE_POINTS', async () => {
    const points = Array(MAX_REMOTE_STROKE_POINTS / 4).fill([1, 2, 0.5]);

    await sendFromPeer(...Array(5).fill({ ...preview, points }));

    expect(listStrokes()[0].points).toHaveLength(MAX_REMOTE_STROKE_POINTS);
  });
});
