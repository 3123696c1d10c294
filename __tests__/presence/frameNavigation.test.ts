import { isPointInBounds } from '@inkhall/core/geometry/bounds';
import { getBoxCorners } from '@inkhall/core/geometry/boxes';
import { PROJECT_ID } from '../support/factories';
import { advanceClock, buildFrames, openTestPresence } from './openTestPresence';

const LANDSCAPE_SIZE = { width: 844, height: 250 };
const frames = buildFrames('A', 'B', 'C').map(frame => ({
  ...frame,
  x: frame.x * 5,
  style: { locked: true },
}));

let fixture;
let frameNavigator;

beforeEach(async () => {
  fixture = await openTestPresence({ items: frames });
  ({ frameNavigator } = fixture.presence);
  fixture.presence.presentation.startPresenting();
  await advanceClock();
});

const getTitle = frame => frame.content.title;

async function listFullyVisibleTitles() {
  await advanceClock();
  const bounds = fixture.canvas.getVisibleBounds();
  return frames
    .filter(frame => getBoxCorners(frame).every(corner => isPointInBounds(corner, bounds)))
    .map(getTitle);
}

test('a presentation starts on the first frame', async () => {
  expect(await listFullyVisibleTitles()).toEqual(['A']);
});

test('showing a frame fits the camera to it', async () => {
  frameNavigator.showFrame(2);

  expect(await listFullyVisibleTitles()).toEqual(['C']);
});

test('a rotation fits the current frame again', async () => {
  fixture.resizeCanvas(LANDSCAPE_SIZE);

  expect(await listFullyVisibleTitles()).toEqual(['A']);
});

test('a rotation leaves a camera that the presenter has moved', async () => {
  const camera = { x: -5000, y: 0, zoom: 3 };
  fixture.moveCameraManually(camera);

  fixture.resizeCanvas(LANDSCAPE_SIZE);
  await advanceClock();

  expect(fixture.canvas.getCamera()).toEqual(camera);
});

test('moving a locked frame saves the new order', () => {
  frameNavigator.moveFrame(2, 0);

  expect(fixture.canvas.scene.getFrames().map(getTitle)).toEqual(['C', 'A', 'B']);
});

test('the current frame stays current when it is moved', () => {
  frameNavigator.moveFrame(0, 1);

  expect(frameNavigator.state.getState().currentIndex).toBe(1);
});

test('after the current frame is deleted, the next one is its successor', async () => {
  frameNavigator.showFrame(1);

  const items = [{ ...frames[1], deleted: true, revision: 2 }];
  fixture.rooms.broadcastItemChanges(PROJECT_ID, { fromRevision: 1, toRevision: 2, items });
  await advanceClock();

  const state = frameNavigator.state.getState();
  expect(getTitle(state.frames[state.currentIndex + 1])).toBe('C');
});
