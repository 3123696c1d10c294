import { CURSOR_COLORS, NOTE_AUTHOR_COLOR, NOTE_COLORS } from '@inkhall/core/design/palettes';
import { THEME_COLORS } from '@inkhall/core/design/themeColors';
import { hex as getContrastRatio } from 'wcag-contrast';
import { TONE_COLORS } from '../../src/shared/ui/tones';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['screenBackground', 'panelBackground', 'floatingBackground', 'canvasBackground'];
const TOKEN_PAIRS = [
  ...['foreground', 'foregroundSubtle', 'primary', 'error'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onSolid', 'presentingBar'],
  ['toastAction', 'toastBackground'],
];

test.each(Object.entries(THEME_COLORS))(
  'every text colour of the %s theme meets WCAG AA',
  (_colorScheme, colors) => {
    const failingPairs = TOKEN_PAIRS.filter(
      ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);

test.each([
  ['a cursor label', '#FFFFFF', CURSOR_COLORS],
  ['the author of a note', NOTE_AUTHOR_COLOR, NOTE_COLORS],
])('%s meets WCAG AA on every palette colour', (_description, textColor, palette) => {
  const ratios = Object.values(palette).map(color => getContrastRatio(textColor, color));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
