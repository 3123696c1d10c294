import { INK_COLORS, NOTE_COLORS } from '@inkhall/core/design/palettes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { AddNotesSheet } from '../../src/features/editor/components/AddNotesSheet';
import { EditorControls } from '../../src/features/editor/components/EditorControls';
import { EditorOverlay } from '../../src/features/editor/components/EditorOverlay';
import { getContextBarPosition } from '../../src/features/editor/selection/contextBarPosition';
import { buildNote } from '../support/factories';
import { renderWithProviders } from '../support/renderWithProviders';
import { openTestEditor, openWithSelection } from './openTestEditor';

const note = buildNote({ x: 100, y: 300 });

/** Renders the editor's overlay and controls, with all of `items` selected. */
async function renderEditor(items = []) {
  const board = await openWithSelection(...items);
  const { editor, preferences } = board;
  renderWithProviders(
    <>
      <EditorOverlay editor={editor} />
      <EditorControls editor={editor} isInsertDocumentAvailable onInsertDocument={jest.fn()} />
    </>,
    { preferences },
  );
  return board;
}

function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

describe('toolbar', () => {
  async function renderPenPanel() {
    const board = await renderEditor();
    pressControl('Pen');
    pressControl('Pen');
    return board;
  }

  test('a colour from the pen panel applies to the next stroke', async () => {
    const board = await renderPenPanel();

    pressControl('Red', 'radio');
    act(() => board.dragAlong([10, 10], [90, 90]));

    expect(board.getItems()[0].content.color).toBe(INK_COLORS.red);
  });

  test.each([
    [-50, 1],
    [161, 16],
    [900, 32],
  ])('a touch at %d pt on the slider sets the width to %d', async (pageX, expectedWidth) => {
    await renderPenPanel();
    const slider = screen.getByRole('slider', { name: 'Width' });
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 332 } } });

    fireEvent(slider, 'responderGrant', { nativeEvent: { pageX, locationX: pageX } });

    expect(slider).toHaveAccessibilityValue({ now: expectedWidth });
  });

  test('a screen reader adjusts the width', async () => {
    await renderPenPanel();
    const slider = screen.getByRole('slider', { name: 'Width' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ now: 5 });
  });

  test('pressing Pen again closes its panel', async () => {
    await renderPenPanel();

    pressControl('Pen');

    expect(screen.queryByRole('slider')).toBeNull();
  });

  test('is replaced by "View only" when the user becomes a viewer', async () => {
    const board = await renderEditor();

    act(() => board.setRole('viewer'));

    expect(screen.queryByRole('button', { name: 'Pen' })).toBeNull();
    expect(screen.getByText('View only')).toBeOnTheScreen();
  });
});

test('an empty project shows a hint until it has an item', async () => {
  const board = await renderEditor();
  const hint = screen.getByText('A blank canvas');

  act(() => board.receiveItems([note]));

  expect(hint).not.toBeOnTheScreen();
});

describe('context bar', () => {
  test('changes the colour of the selection', async () => {
    const board = await renderEditor([note]);

    pressControl('Colour');
    pressControl('Blue', 'radio');

    expect(board.getItem(note).style.fillColor).toBe(NOTE_COLORS.blue);
  });

  test('offers Unlock instead of Delete for a locked item', async () => {
    await renderEditor([note]);

    pressControl('Lock');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test.each([
    ['above a selection in the middle', { y: 300, h: 100 }, 0, 228],
    ['below a selection at the top', { y: 20, h: 100 }, 0, 144],
    ['below a selection that is just under a banner', { y: 100, h: 100 }, 80, 224],
    ['at the top edge for a selection taller than the screen', { y: -50, h: 900 }, 0, 6],
  ])('is %s', (_name, extent, bannersHeight, expectedTop) => {
    const geometry = { outline: { x: 100, w: 100, rotation: 0, ...extent }, handles: [] };
    const coveredEdges = { top: bannersHeight, bottom: 120 };

    const { barTop } = getContextBarPosition(
      geometry,
      { width: 390, height: 780 },
      coveredEdges,
      52,
    );

    expect(barTop).toBe(expectedTop);
  });
});

describe('text input', () => {
  async function renderTypedNote(text) {
    const board = await renderEditor([note]);
    pressControl('Edit text');
    const input = screen.getByLabelText('Note text');
    fireEvent.changeText(input, text);
    return { ...board, input };
  }

  test('stays mounted with its native value when its item changes remotely', async () => {
    const { input, receiveItems } = await renderTypedNote('Mine ');

    act(() => receiveItems([{ ...note, x: 120, content: { text: 'Theirs' } }, buildNote()]));

    expect(screen.getByDisplayValue('Mine ', { normalizer: text => text })).toBe(input);
  });

  test('saves exactly the last native value', async () => {
    const board = await renderTypedNote('  Two\nlines \n');

    pressControl('Done');

    expect(board.getItem(note).content.text).toBe('  Two\nlines \n');
  });

  test('says by how much a text exceeds the limit', async () => {
    await renderTypedNote('word '.repeat(2001));

    expect(
      screen.getByText('Remove 5 characters to save this text. The limit is 10,000.'),
    ).toBeOnTheScreen();
  });
});

test('Android Back closes the text input, then the selection, then the screen', async () => {
  const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const board = await renderEditor([note]);
  operatingSystem.restore();
  pressControl('Edit text');
  const [, handleBackPress] = addListener.mock.lastCall;
  const results = [];

  for (let pressCount = 0; pressCount < 3; pressCount++) {
    act(() => {
      results.push({ isHandled: handleBackPress(), selectedIds: board.getSelectedIds() });
    });
  }

  expect(results).toEqual([
    { isHandled: true, selectedIds: [note.id] },
    { isHandled: true, selectedIds: [] },
    { isHandled: false, selectedIds: [] },
  ]);
});

describe('Add many notes', () => {
  function renderSheet({ editor, preferences }) {
    renderWithProviders(<AddNotesSheet editor={editor} isVisible onClose={jest.fn()} />, {
      preferences,
    });
  }

  async function enterList(listText) {
    const board = await openTestEditor();
    renderSheet(board);
    fireEvent.changeText(screen.getByLabelText('Your list'), listText);
    return board;
  }

  test('adds one note for each line', async () => {
    const board = await enterList('1. Ship it\r\n\r\n2. Fix tests');

    pressControl('Add 2 notes');

    expect(board.getItems().map(item => item.content.text)).toEqual(['Ship it', 'Fix tests']);
  });

  test.each([
    ['You can add up to 500 notes at a time.', 'Idea\n'.repeat(501)],
    ['Note 2 is longer than 10,000 characters.', `Idea\n${'a'.repeat(10_001)}`],
  ])('refuses a list with "%s"', async (message, listText) => {
    await enterList(listText);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Add \d+ notes$/ })).toBeDisabled();
  });

  test('keeps the list when the sheet is closed', async () => {
    const board = await enterList('Unfinished list');

    screen.unmount();
    renderSheet(board);

    expect(screen.getByLabelText('Your list')).toHaveDisplayValue('Unfinished list');
  });
});
