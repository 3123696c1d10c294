import { act, fireEvent, screen } from '@testing-library/react-native';
import { difference, range } from 'es-toolkit';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Path, TSpan } from 'react-native-svg';
import { BackToContentButton } from '../../src/features/canvas/components/BackToContentButton';
import { CanvasView } from '../../src/features/canvas/components/CanvasView';
import { DrawingView } from '../../src/features/canvas/components/DrawingView';
import { ItemsOverlay } from '../../src/features/canvas/components/ItemsOverlay';
import { LiveStroke } from '../../src/features/canvas/components/LiveStroke';
import { SceneThumbnail } from '../../src/features/canvas/components/SceneThumbnail';
import { parsePathPoints } from '../core/drawing/drawTestItems';
import { buildNote, buildStroke, buildText, buildUnknownItem } from '../support/factories';
import { renderWithProviders } from '../support/renderWithProviders';
import { PHONE_SIZE } from './createTestCanvas';
import { advanceUntilIdle, openTestCanvas } from './openTestCanvas';

function TestCanvasView(props) {
  return (
    <GestureHandlerRootView>
      <CanvasView {...props} />
    </GestureHandlerRootView>
  );
}

function renderUntilIdle(element) {
  renderWithProviders(element);
  act(advanceUntilIdle);
}

function getDrawnLines() {
  return screen.UNSAFE_queryAllByType(TSpan).map(span => span.props.children);
}

function getPathProps() {
  return screen.UNSAFE_getAllByType(Path).map(path => path.props);
}

test('an unknown item reads "Not supported on this device"', async () => {
  const { canvas } = await openTestCanvas([buildUnknownItem({ x: 100, y: 200, w: 160, h: 190 })]);

  renderUntilIdle(<TestCanvasView canvas={canvas} />);

  expect(getDrawnLines().join(' ')).toBe('Not supported on this device');
});

test('the native span of a line has an inlineSize, so the phone shapes its text', async () => {
  const { canvas } = await openTestCanvas([buildText({ x: 100, y: 200 })]);

  renderUntilIdle(<TestCanvasView canvas={canvas} />);

  expect(screen.UNSAFE_getByType('RNSVGTSpan').props.inlineSize).toBeGreaterThan(40);
});

test('with 5,000 strokes, a new point renders only the tail of the live stroke', async () => {
  const { canvas } = await openTestCanvas();
  const strokes = range(5000).map(z =>
    buildStroke({ x: (z % 70) * 120, y: Math.floor(z / 70) * 120, z }),
  );
  canvas.scene.applyChanges(strokes, []);
  const points = range(2000).map(index => [20 + (index % 150) * 2, 100 + index / 4, 0.5]);
  const buildView = (pointCount: number) => (
    <TestCanvasView canvas={canvas}>
      <LiveStroke canvas={canvas} points={points.slice(0, pointCount)} color="red" width={4} />
    </TestCanvasView>
  );
  renderUntilIdle(buildView(1999));
  const previousPathProps = getPathProps();

  screen.rerender(buildView(2000));

  const renderedPathProps = difference(getPathProps(), previousPathProps);
  expect(renderedPathProps).toHaveLength(1);
  expect(parsePathPoints(renderedPathProps[0].d).length).toBeLessThan(64);
});

test('a camera movement that needs no new tile causes no React commit', async () => {
  const { canvas, moveCameraManually } = await openTestCanvas([buildNote()]);
  const handleRender = jest.fn();
  renderUntilIdle(
    <Profiler id="canvas" onRender={handleRender}>
      <TestCanvasView canvas={canvas}>
        <ItemsOverlay canvas={canvas} items={[buildNote({ x: 150, y: 400 })]} />
      </TestCanvasView>
    </Profiler>,
  );
  handleRender.mockClear();

  act(() => {
    moveCameraManually({ x: 220, y: 440, zoom: 1.4 });
    jest.advanceTimersByTime(50);
  });

  expect(handleRender).not.toHaveBeenCalled();
});

test('the bitmap of a huge dragged item is about the size of the screen', async () => {
  const { canvas } = await openTestCanvas([], { camera: { x: 500, y: 500, zoom: 32 } });

  renderUntilIdle(<ItemsOverlay canvas={canvas} items={[buildNote({ w: 1000, h: 1000 })]} />);

  const { bbWidth, bbHeight } = screen.getByTestId('canvas-overlay', {
    includeHiddenElements: true,
  }).props;
  expect(bbWidth * bbHeight).toBeLessThan(2.5 * PHONE_SIZE.width * PHONE_SIZE.height);
});

test('an offset brings an offscreen item into the overlay', async () => {
  const { canvas } = await openTestCanvas();

  renderUntilIdle(
    <ItemsOverlay canvas={canvas} items={[buildText({ x: 5000 })]} offset={{ x: -4900, y: 0 }} />,
  );

  expect(getDrawnLines()).toEqual(['Text']);
});

test('a thumbnail follows an edit inside its bounds', async () => {
  const text = buildText();
  const { canvas, receiveItems } = await openTestCanvas([text]);
  const bounds = canvas.scene.getContentBounds();
  renderUntilIdle(
    <SceneThumbnail canvas={canvas} scene={canvas.scene} bounds={bounds} width={80} height={80} />,
  );

  act(() => {
    receiveItems([{ ...text, content: { text: 'Edited' } }]);
    advanceUntilIdle();
  });

  expect(getDrawnLines()).toEqual(['Edited']);
});

test('"Back to content" brings the content on screen and disappears', async () => {
  const { canvas } = await openTestCanvas([buildNote({ x: 9000 })]);
  renderUntilIdle(<BackToContentButton canvas={canvas} />);

  fireEvent.press(screen.getByRole('button', { name: 'Back to content' }));
  act(advanceUntilIdle);

  expect(canvas.getCamera().x).toBeCloseTo(9050);
  expect(screen.queryByRole('button')).toBeNull();
});

test('a shaped line at 3200% is laid out small and scaled, which bounds its bitmap on iOS', async () => {
  const text = buildText({ w: 400, content: { text: 'مرحبا بالفريق' } });
  const { canvas } = await openTestCanvas([text], { camera: { x: 20, y: 12, zoom: 32 } });

  renderUntilIdle(<TestCanvasView canvas={canvas} />);

  expect(screen.UNSAFE_getAllByType('RNSVGTSpan')[0].props.inlineSize).toBeLessThan(1000);
});

test('a solid line does not reuse the view of a dashed one, whose dashes iOS would retain', () => {
  const buildView = dashPattern => {
    const command = {
      kind: 'path',
      data: 'M0 0L9 9',
      paint: { color: '#000000', strokeWidth: 1, dashPattern },
    };
    return <DrawingView commands={[command]} width={10} height={10} />;
  };
  renderWithProviders(buildView([2, 2]));
  const dashedPath = screen.UNSAFE_getByType(Path).instance;

  screen.rerender(buildView(undefined));

  expect(screen.UNSAFE_getByType(Path).instance).not.toBe(dashedPath);
});
