import { Scene } from '@inkhall/core/scene/Scene';
import { buildOutline, getOutlineText } from '../../src/features/workspace/outline/buildOutline';
import { searchOutline } from '../../src/features/workspace/outline/searchOutline';
import {
  buildDocument,
  buildFrame,
  buildNote,
  buildShape,
  buildStroke,
  buildText,
  buildUnknownItem,
} from '../support/factories';

const buildNoteAt = (text, x, y) => buildNote({ x, y, content: { text } });

function listRows(items, query = '') {
  const rows = searchOutline(buildOutline(new Scene(items)), query);
  return rows.map(row => (row.type === 'noFrameHeading' ? '(no frame)' : getOutlineText(row)));
}

test('lists notes, texts, labelled shapes and documents', () => {
  const label = buildShape({ x: 400, content: { kind: 'ellipse', text: 'Label' } });

  expect(listRows([buildNote(), buildText({ x: 200 }), label, buildDocument({ x: 600 })])).toEqual([
    'Note',
    'Text',
    'Label',
    'Report.pdf',
  ]);
});

test('omits strokes, unlabelled shapes and unsupported items', () => {
  expect(listRows([buildStroke(), buildShape(), buildUnknownItem()])).toEqual([]);
});

test('orders frames by presentationIndex', () => {
  const frames = [
    buildFrame({ x: 0, content: { title: 'Second', presentationIndex: 1 } }),
    buildFrame({ x: 500, content: { title: 'First', presentationIndex: 0 } }),
  ];

  expect(listRows(frames)).toEqual(['First', 'Second']);
});

test('orders unevenly placed notes row by row', () => {
  const notes = [buildNoteAt('B', 120, 0), buildNoteAt('C', 0, 130), buildNoteAt('A', 0, 12)];

  expect(listRows(notes)).toEqual(['A', 'B', 'C']);
});

test('lists a note once, under the smallest frame that holds it', () => {
  const innerFrame = buildFrame({ content: { title: 'Inner', presentationIndex: 0 } });
  const outerFrame = buildFrame({
    w: 900,
    h: 900,
    content: { title: 'Outer', presentationIndex: 1 },
  });

  expect(listRows([innerFrame, outerFrame, buildNote()])).toEqual(['Inner', 'Note', 'Outer']);
});

test('lists the items outside every frame last', () => {
  expect(listRows([buildNoteAt('Outside', -900, -900), buildFrame()])).toEqual([
    'Frame',
    '(no frame)',
    'Outside',
  ]);
});

test('keeps the frame of a matching note as its heading', () => {
  expect(
    listRows([buildFrame(), buildNoteAt('Budget', 0, 0), buildNoteAt('Scope', 120, 0)], 'budget'),
  ).toEqual(['Frame', 'Budget']);
});

test.each([
  ['CAFE', 'Café opening'],
  ['café', 'Cafe opening'],
  ['strasse', 'Neue Straße'],
  ['  plan  launch ', 'Launch day plan'],
  ["don't", 'Don’t forget'],
  ['回顾', '冲刺回顾会'],
  ['(a+b)', 'Sum (a+b)'],
])('query "%s" finds "%s"', (query, text) => {
  expect(listRows([buildNoteAt(text, 0, 0), buildNoteAt('Other', 200, 0)], query)).toEqual([text]);
});
