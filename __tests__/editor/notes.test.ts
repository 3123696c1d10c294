import { NOTE_COLORS } from '@inkhall/core/design/palettes';
import { addManyNotes } from '../../src/features/editor/notes/addManyNotes';
import { arrangeNotes } from '../../src/features/editor/notes/arrangeNotes';
import { parseNoteList } from '../../src/features/editor/notes/parseNoteList';
import { startNextNote } from '../../src/features/editor/notes/startNextNote';
import { buildFrame, buildNote } from '../support/factories';
import { openTestEditor, openWithSelection } from './openTestEditor';

function formatPositions(notes) {
  return notes.map(({ x, y }) => `${x},${y}`).join(' ');
}

describe('parseNoteList', () => {
  test.each([
    ['plain lines', 'Ship it\nFix tests'],
    ['Windows line ends', 'Ship it\r\nFix tests\r\n'],
    ['blank lines and spaces', '\uFEFF\n  Ship it \u00A0\n \n\nFix tests\n\n'],
    ['Markdown bullets', '- Ship it\n  * Fix tests\n-'],
    ['a fenced list', '```text\nShip it\n---\nFix tests\n```'],
    ['no-break spaces and control characters', 'Ship\u00A0it\u0000\nFix\u00A0tests'],
    ['a task list', '- [x] Ship it\n- [ ] Fix tests'],
    ['typographic bullets', '•Ship it\u2028– Fix tests'],
    ['bullets from Word', '\uF0B7\tShip it\r\no\tFix tests'],
    ['numbering', '1. Ship it\n10) Fix tests\n11.'],
    ['numbering without spaces', '1.Ship it\n2.Fix tests'],
    ['nested numbering', '1.\tShip it\n\ta. Fix tests'],
    ['Chinese numbering', '1、Ship it\n（2）Fix tests'],
    ['a spreadsheet column with empty neighbours', '\tShip it\t\r\n\t\t\r\n\tFix tests\t\r\n'],
    ['quoted spreadsheet cells', '"Ship it"\r\n"Fix tests"\r\n'],
  ])('reads %s', (_name, listText) => {
    expect(parseNoteList(listText)).toEqual(['Ship it', 'Fix tests']);
  });

  test.each([
    '-5 °C in the office',
    '+1 for demos',
    '3.5 stars',
    '3. Oktober frei',
    '2027. What a year',
    'e. g. pairing',
    '"Done" means deployed',
    '27" monitors',
    '*Really* good',
    '=SUM(A1:A2) <b>',
  ])('leaves the line %s unchanged', line => {
    expect(parseNoteList(`${line}\nNext`)).toEqual([line, 'Next']);
  });

  test('leaves dates at the start of lines unchanged', () => {
    expect(parseNoteList('12.3. Kickoff\n14.3. Review')).toEqual(['12.3. Kickoff', '14.3. Review']);
  });

  test('reads a spreadsheet cell with a line break and quotes as one note', () => {
    expect(parseNoteList('"Say ""no""\nmore often"\r\nNext')).toEqual([
      'Say "no"\nmore often',
      'Next',
    ]);
  });

  test('joins the cells of a spreadsheet row', () => {
    expect(parseNoteList('Fix tests\tLeo')).toEqual(['Fix tests Leo']);
  });
});

describe('addManyNotes', () => {
  test('adds a grid at the centre of the view, in list order', async () => {
    const board = await openTestEditor([], { camera: { x: 105, y: 105, zoom: 1 } });

    addManyNotes(board.editor, ['A', 'B', 'C']);

    expect(board.getItems().map(note => note.content.text)).toEqual(['A', 'B', 'C']);
    expect(formatPositions(board.getItems())).toBe('0,0 110,0 0,110');
  });

  test('is one undo step', async () => {
    const board = await openTestEditor();
    addManyNotes(board.editor, ['A', 'B', 'C']);

    board.editor.history.undoStep();

    expect(board.getItems()).toEqual([]);
  });

  test('fills the vacant cells of the frame in view when a square grid does not fit it', async () => {
    const items = [buildFrame({ w: 236, h: 502 }), buildNote({ x: 12, y: 54 })];
    const board = await openTestEditor(items, { camera: { x: 118, y: 251, zoom: 1 } });

    addManyNotes(board.editor, ['A', 'B', 'C', 'D', 'E']);

    expect(formatPositions(board.getItems().slice(2))).toBe('122,54 12,164 122,164 12,274 122,274');
  });

  test('adds the grid beside a frame that has too few vacant cells', async () => {
    const frame = buildFrame({ w: 150, h: 150 });
    const board = await openTestEditor([frame], { camera: { x: 75, y: 75, zoom: 1 } });

    addManyNotes(board.editor, ['A', 'B']);

    expect(formatPositions(board.getItems().slice(1))).toBe('160,25 270,25');
  });

  test('covers no existing note', async () => {
    const largeNote = buildNote({ x: -100, y: -100, w: 300, h: 300 });
    const board = await openTestEditor([largeNote], { camera: { x: 50, y: 50, zoom: 1 } });

    addManyNotes(board.editor, ['A']);

    expect(board.getItems()[1].x).toBeGreaterThan(200);
  });
});

describe('arrangeNotes', () => {
  const { pink, blue } = NOTE_COLORS;
  const notes = [
    buildNote({ x: 0, y: 0, style: { fillColor: pink } }),
    buildNote({ x: 240, y: 20, style: { fillColor: pink }, rotation: 0.1 }),
    buildNote({ x: 30, y: 310, style: { fillColor: blue } }),
    buildNote({ x: 170, y: 290, style: { fillColor: pink } }),
  ];

  test.each([
    ['grid', '0,0 110,0 0,110 110,110'],
    ['color', '0,0 0,110 110,0 0,220'],
  ])('lays the notes out by %s', async (layout, expectedPositions) => {
    const board = await openWithSelection(...notes);

    arrangeNotes(board.editor, layout);

    expect(formatPositions(notes.map(board.getItem))).toBe(expectedPositions);
  });

  test.each(['grid', 'color'])('by %s keeps the notes in their frame', async layout => {
    const column = buildFrame({ w: 164, h: 726 });
    const cards = [
      buildNote({ x: 10, y: 590, style: { fillColor: pink } }),
      buildNote({ x: 40, y: 600, style: { fillColor: blue } }),
    ];
    const board = await openTestEditor([column, ...cards]);
    board.selectItems(...cards);

    arrangeNotes(board.editor, layout);

    expect(formatPositions(cards.map(board.getItem))).toBe('10,506 10,616');
  });

  test('is one undo step', async () => {
    const board = await openWithSelection(...notes);
    arrangeNotes(board.editor, 'grid');

    board.editor.history.undoStep();

    expect(formatPositions(notes.map(board.getItem))).toBe(formatPositions(notes));
  });
});

describe('Next note', () => {
  const note = buildNote({ x: 120, y: 10, style: { fillColor: NOTE_COLORS.green } });

  async function pressNextNote(...otherItems) {
    const board = await openTestEditor([note, ...otherItems]);
    board.editor.startTextEditing(note.id);
    board.typeText('First');
    startNextNote(board.editor, note);
    return board;
  }

  test('commits the current note', async () => {
    const board = await pressNextNote();

    expect(board.getItem(note).content.text).toBe('First');
  });

  test('opens a note of the same colour beside it', async () => {
    const board = await pressNextNote();

    expect(board.getDraft()).toMatchObject({
      text: '',
      item: { x: 230, y: 10, style: note.style },
    });
  });

  test('skips an occupied position', async () => {
    const board = await pressNextNote(buildNote({ x: 230, y: 10 }));

    expect(board.getDraft().item.x).toBeGreaterThan(330);
  });

  test('wraps to the next row at the edge of a frame', async () => {
    const board = await pressNextNote(buildFrame({ w: 300 }));

    expect(board.getDraft().item).toMatchObject({ x: 10, y: 120 });
  });
});
