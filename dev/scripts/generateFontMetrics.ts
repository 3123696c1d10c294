// Writes core/src/text/fontMetrics.generated.json. Run `npx tsx dev/scripts/generateFontMetrics.ts` after replacing the font.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openSync, type Font } from 'fontkit';
import { format, resolveConfig } from 'prettier';

const FONT_PATH = path.join(__dirname, '../../assets/fonts/Inter-Medium.ttf');
const OUTPUT_PATH = path.join(__dirname, '../../core/src/text/fontMetrics.generated.json');

/** Latin with its European extensions, Greek, Cyrillic, and dashes and quotation marks. */
const KERNED_CODE_POINT_RANGES = [
  [0x21, 0x7e],
  [0xbf, 0x17e],
  [0x386, 0x3ce],
  [0x401, 0x45f],
  [0x2013, 0x201e],
] as const;

interface AdvanceRange {
  firstCodePoint: number;
  advances: number[];
}

function getCodePoints(font: Font): number[] {
  return font.characterSet
    .filter(codePoint => font.hasGlyphForCodePoint(codePoint))
    .sort((first, second) => first - second);
}

function getAdvanceRanges(font: Font): AdvanceRange[] {
  const ranges: AdvanceRange[] = [];
  for (const codePoint of getCodePoints(font)) {
    const { advanceWidth } = font.glyphForCodePoint(codePoint);
    const lastRange = ranges.at(-1);
    if (lastRange && lastRange.firstCodePoint + lastRange.advances.length === codePoint) {
      lastRange.advances.push(advanceWidth);
    } else {
      ranges.push({ firstCodePoint: codePoint, advances: [advanceWidth] });
    }
  }
  return ranges;
}

function measureKerning(font: Font, pair: string): number {
  const run = font.layout(pair, { calt: false });
  return run.glyphs.reduce((kerning, glyph) => kerning - glyph.advanceWidth, run.advanceWidth);
}

/** Joins the characters with equal `getKerningValues` into one string each. */
function groupCharacters(
  characters: string[],
  getKerningValues: (character: string) => number[],
): string[] {
  const classes = new Map<string, string>();
  for (const character of characters) {
    const key = getKerningValues(character).join();
    classes.set(key, (classes.get(key) ?? '') + character);
  }
  return Array.from(classes.values());
}

async function writeFontMetrics(): Promise<void> {
  const font = openSync(FONT_PATH);
  if (!('layout' in font)) {
    throw new Error(`FONT_PATH ${FONT_PATH} is a font collection; expected a single font`);
  }
  const characters = getCodePoints(font)
    .filter(codePoint =>
      KERNED_CODE_POINT_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last),
    )
    .map(codePoint => String.fromCodePoint(codePoint));
  const getKerning = (leftClass: string, rightClass: string): number =>
    measureKerning(font, leftClass.charAt(0) + rightClass.charAt(0));
  const leftKerningClasses = groupCharacters(characters, left =>
    characters.map(right => getKerning(left, right)),
  );
  const rightKerningClasses = groupCharacters(characters, right =>
    leftKerningClasses.map(left => getKerning(left, right)),
  );
  const metrics = {
    unitsPerEm: font.unitsPerEm,
    advanceRanges: getAdvanceRanges(font),
    leftKerningClasses,
    rightKerningClasses,
    kerning: leftKerningClasses.map(left =>
      rightKerningClasses.map(right => getKerning(left, right)),
    ),
  };
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(metrics), formatOptions));
}

writeFontMetrics().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
