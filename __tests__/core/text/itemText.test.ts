import { MAX_ITEM_TEXT_LENGTH } from '@inkhall/core/protocol/limits';
import { getItemTextArea, layoutItemText, measureTextItem } from '@inkhall/core/text/itemText';
import fc from 'fast-check';
import { buildFrame, buildNote, buildShape, buildText } from '../../support/factories';

const texts = fc
  .array(fc.constantFrom('plan', 'Verantwortung', '回顾', 'مرحبا', '🎉', ' ', '\n'), {
    maxLength: 80,
    size: 'max',
  })
  .map(parts => parts.join(''));

function layoutNote(text: string, size = 100) {
  return layoutItemText(buildNote({ w: size, h: size, content: { text } }));
}

function getLineTexts(layout) {
  return layout.lines.map(line => line.text);
}

test('a default note sets its text in 13.5 on 17', () => {
  expect(layoutNote('Daily demos kept us all in step')).toMatchObject({
    fontSize: 13.5,
    lineHeight: 17,
  });
});

test('a note breaks its lines the same at any size', () => {
  const text = 'Pairing up made our reviews fast';

  expect(getLineTexts(layoutNote(text, 3100))).toEqual(getLineTexts(layoutNote(text, 3.1)));
});

test('a note shrinks its text rather than break a long word', () => {
  expect(getLineTexts(layoutNote('Dokumentation'))).toEqual(['Dokumentation']);
});

test('an empty note has one line for the caret', () => {
  expect(getLineTexts(layoutNote(''))).toEqual(['']);
});

test('text in any script stays inside its note', () => {
  const area = getItemTextArea(buildNote());

  fc.assert(
    fc.property(texts, text => {
      const { lines, fontSize, height } = layoutNote(text);

      expect(height).toBeLessThan(area.height + 0.1);
      expect(Math.max(...lines.map(line => line.widthEm)) * fontSize).toBeLessThan(
        area.width + 0.1,
      );
    }),
    { seed: 1 },
  );
});

test('a note shows all of a text of the maximum length', () => {
  const text = 'x'.repeat(MAX_ITEM_TEXT_LENGTH);

  expect(getLineTexts(layoutNote(text)).join('')).toBe(text);
});

test('a note of zero size has no lines', () => {
  expect(layoutNote('text', 0).lines).toEqual([]);
});

test('a text item of its measured size does not shrink', () => {
  fc.assert(
    fc.property(texts, text => {
      const { width, height } = measureTextItem(text, 20, 300);
      const item = buildText({ w: width, h: height, style: { fontSize: 20 }, content: { text } });

      expect(layoutItemText(item).fontSize).toBe(20);
    }),
    { seed: 1 },
  );
});

test('a shape label is centred vertically', () => {
  const { y, height } = layoutItemText(buildShape({ content: { kind: 'ellipse', text: 'Goal' } }));

  expect(y + height / 2).toBeCloseTo(50);
});

test('a long frame title is one truncated line', () => {
  const frame = buildFrame({ content: { title: 'Long\ntitle '.repeat(40) } });

  expect(getLineTexts(layoutItemText(frame))).toEqual([expect.stringMatching(/^Long title .*…$/)]);
});
