import { NOTE_COLORS } from '@inkhall/core/design/palettes';
import { THEME_COLORS } from '@inkhall/core/design/themeColors';
import fc from 'fast-check';
import {
  buildDocument,
  buildFrame,
  buildNote,
  buildShape,
  buildStroke,
  buildText,
  buildUnknownItem,
} from '../../support/factories';
import { drawTestItems, getPathColors, getTexts } from './drawTestItems';

const getImageUri = () => 'file:///page.png';

function buildCard(content = {}) {
  const item = buildDocument({ w: 160, h: 192 });
  return { ...item, content: { ...item.content, ...content } };
}

test("a note shows its text and its author's first name", () => {
  expect(getTexts(drawTestItems([buildNote({ createdByName: 'Priya Nair' })]))).toEqual([
    'Note',
    'Priya',
  ]);
});

test('the edited item is drawn without its text', () => {
  const note = buildNote({ createdByName: null });

  expect(getTexts(drawTestItems([note], { editedItemId: note.id }))).toEqual([]);
});

test('text under 5 pt is drawn as bars', () => {
  expect(drawTestItems([buildText()], { zoom: 0.2 })).toMatchObject([{ kind: 'path' }]);
});

test('lines of text outside the surface are left out', () => {
  const text = buildText({ y: 450, h: 200, content: { text: 'first\n\n\n\nlast' } });

  expect(getTexts(drawTestItems([text]))).toEqual(['first']);
});

test('the fill of a frame does not cover the title of an older frame inside it', () => {
  const innerFrame = buildFrame({ x: 100, y: 100, w: 200, h: 200, z: 1 });
  const outerFrame = buildFrame({ z: 2, content: { title: '' } });

  const commands = drawTestItems([innerFrame, outerFrame]);

  const { panelBackground } = THEME_COLORS.light;
  expect(commands.findLastIndex(command => command.paint?.color === panelBackground)).toBeLessThan(
    commands.findIndex(command => command.kind === 'text'),
  );
});

test('a frame shows its title above its box', () => {
  const title = drawTestItems([buildFrame({ y: 100 })]).find(command => command.kind === 'text');

  expect(title.placement.y).toBeLessThan(100);
});

test('an unknown item is a labelled grey box', () => {
  const commands = drawTestItems([buildUnknownItem()]);

  expect(getPathColors(commands)).toContain(THEME_COLORS.light.unsupportedFill);
  expect(getTexts(commands)).toEqual(['Unsupported']);
});

test('a document card shows its name, page count and size', () => {
  expect(getTexts(drawTestItems([buildCard({ pageCount: 6 })]))).toEqual([
    'Report.pdf',
    '6 pages · 1024 B',
  ]);
});

test('a document card shows its first page', () => {
  expect(drawTestItems([buildCard()], { getImageUri })).toContainEqual(
    expect.objectContaining({ kind: 'image', uri: getImageUri() }),
  );
});

test.each([
  ['pending', 'Uploading'],
  ['uploading', 'Uploading'],
  ['failed', 'Upload failed'],
])('a document in uploadState %s reads "%s"', (uploadState, label) => {
  expect(getTexts(drawTestItems([buildCard({ uploadState })], { getImageUri }))).toContain(label);
});

test.each([
  ['a picture', { mimeType: 'image/png' }],
  ['a single page', { pageNumber: 2 }],
])('%s fills its box inside a hairline border', (_description, content) => {
  expect(drawTestItems([buildCard(content)], { getImageUri })).toMatchObject([
    { kind: 'image', width: 160, height: 192 },
    { paint: { color: THEME_COLORS.light.divider } },
  ]);
});

test('a colour that is not a plain colour falls back to the default', () => {
  const note = buildNote({ style: { fillColor: 'url(https://example.com/a.svg#b)' } });

  expect(getPathColors(drawTestItems([note], { zoom: 0.1 }))).toEqual([NOTE_COLORS.yellow]);
});

test('an item of any size yields only finite numbers', () => {
  const factories = [
    buildNote,
    buildText,
    buildStroke,
    buildShape,
    buildFrame,
    buildDocument,
    buildUnknownItem,
  ];
  const size = fc.constantFrom(-50, 0, 1e-9, 1, 300, 1e7);
  const zooms = fc.constantFrom(0.02, 1, 32);

  fc.assert(
    fc.property(fc.constantFrom(...factories), size, size, zooms, (buildItem, w, h, zoom) => {
      const commands = drawTestItems([buildItem({ w, h })], { zoom });

      // JSON writes a number that is not finite as null.
      expect(JSON.stringify(commands)).not.toMatch(/NaN|Infinity|null/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
