import {
  DARK_INK_COLORS,
  INK_COLORS,
  NOTE_COLORS,
  NOTE_TEXT_COLOR,
} from '@inkhall/core/design/palettes';
import {
  getInkColor,
  getItemTextColor,
  getShapeFillColor,
  getThemedInkColor,
} from '@inkhall/core/drawing/itemColors';
import { Scene } from '@inkhall/core/scene/Scene';
import { buildDocument, buildFrame, buildNote, buildShape } from '../../support/factories';

function getDarkSchemeInkOn(item) {
  return getInkColor(
    INK_COLORS.black,
    { x: 50, y: 50 },
    { scene: new Scene([item]), colorScheme: 'dark' },
  );
}

test.each(Object.keys(INK_COLORS))('maps %s ink to its dark value', name => {
  expect(getThemedInkColor(INK_COLORS[name], 'dark')).toBe(DARK_INK_COLORS[name]);
});

test('maps a palette colour in lower case', () => {
  expect(getThemedInkColor('#1b2028', 'dark')).toBe(DARK_INK_COLORS.black);
});

test('leaves a colour outside the palette unchanged', () => {
  expect(getThemedInkColor('#123456', 'dark')).toBe('#123456');
});

test.each([
  ['a note', buildNote()],
  ['a document', buildDocument()],
  ['a pale shape', buildShape({ style: { fillColor: NOTE_COLORS.blue } })],
])('ink centred on %s keeps its light value in the dark scheme', (_description, item) => {
  expect(getDarkSchemeInkOn(item)).toBe(INK_COLORS.black);
});

test('ink on a frame takes its dark value', () => {
  expect(getDarkSchemeInkOn(buildFrame())).toBe(DARK_INK_COLORS.black);
});

test.each([
  [NOTE_COLORS.yellow, NOTE_TEXT_COLOR],
  [INK_COLORS.purple, '#FFFFFF'],
])('the label on a shape filled with %s is %s', (fillColor, expectedColor) => {
  const shape = buildShape({ style: { fillColor } });

  expect(getItemTextColor(shape, { scene: new Scene([shape]), colorScheme: 'light' })).toBe(
    expectedColor,
  );
});

test.each(['Black', '#000', 'rgb(10, 10, 10)'])(
  'a note filled with %s has white text',
  fillColor => {
    const note = buildNote({ style: { fillColor } });

    expect(getItemTextColor(note, { scene: new Scene([note]), colorScheme: 'light' })).toBe(
      '#FFFFFF',
    );
  },
);

test.each(['primary', 'constructor', '#ff00001'])(
  'ink of the invalid colour %s is black',
  color => {
    expect(getThemedInkColor(color, 'light')).toBe(INK_COLORS.black);
  },
);

test('a shape filled with "none" has no fill', () => {
  expect(getShapeFillColor(buildShape({ style: { fillColor: 'none' } }), 'light')).toBeNull();
});
