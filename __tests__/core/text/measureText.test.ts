import { measureTextEm } from '@inkhall/core/text/measureText';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import path from 'node:path';

const FONT_SIZE = 1000;

GlobalFonts.registerFromPath(
  path.join(__dirname, '../../../assets/fonts/Inter-Medium.ttf'),
  'Inter',
);

function measureWithSkia(text: string): number {
  const context = createCanvas(1, 1).getContext('2d');
  context.font = `${FONT_SIZE}px Inter`;
  return context.measureText(text).width / FONT_SIZE;
}

test.each([
  'Today we review AVATAR, finally.',
  'Größere Änderungen für Łódź',
  'Καλημέρα κόσμε',
  'Тестирование готово',
  '“Quoted” – 1,234.50',
])('measures "%s" as a text engine does, with kerning', text => {
  expect(measureTextEm(text) / measureWithSkia(text)).toBeCloseTo(1, 2);
});

test('gives a CJK character 1 em', () => {
  expect(measureTextEm('白板')).toBe(2);
});

test.each(['🎉', '👨‍👩‍👧‍👦', '🇩🇪', '❤️', '1️⃣'])('gives the emoji %s 1.3 em', emoji => {
  expect(measureTextEm(emoji)).toBe(1.3);
});

test('gives a combining accent no width', () => {
  expect(measureTextEm('e\u0301')).toBe(measureTextEm('e'));
});
