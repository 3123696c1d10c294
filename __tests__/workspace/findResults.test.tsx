import { screen } from '@testing-library/react-native';
import { OutlineItemRow } from '../../src/features/workspace/components/OutlineItemRow';
import { revealItem } from '../../src/features/workspace/outline/revealItem';
import { PHONE_SIZE } from '../canvas/createTestCanvas';
import { openTestEditor } from '../editor/openTestEditor';
import { buildDocument, buildFrame } from '../support/factories';
import { renderWithProviders } from '../support/renderWithProviders';

test('names the page of a document that was added to the board', () => {
  const page = buildDocument({ content: { ...buildDocument().content, pageNumber: 3 } });

  renderWithProviders(<OutlineItemRow item={page} />);

  expect(screen.getByText('Page 3')).toBeOnTheScreen();
});

test('shows a tall frame above the controls', async () => {
  const controlsHeight = 130;
  const frame = buildFrame({ x: 0, y: 0, w: 200, h: 900 });
  const { editor } = await openTestEditor([frame]);
  const { canvas } = editor;
  canvas.internals.camera.setMotionReduced(true);
  editor.state.setState({ controlsHeight });

  revealItem({ canvas, editor }, frame);

  const frameBottom = canvas.toScreenPoint({ x: 0, y: frame.h }).y;
  expect(frameBottom).toBeLessThan(PHONE_SIZE.height - controlsHeight);
});
