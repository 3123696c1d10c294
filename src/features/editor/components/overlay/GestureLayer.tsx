import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { ItemsOverlay } from '../../../canvas/components/ItemsOverlay';
import { LiveStroke } from '../../../canvas/components/LiveStroke';
import { useSettledViewport } from '../../hooks/useSettledViewport';
import { getOutline, toScreenBox } from '../../selection/selectionGeometry';
import { ERASER_RADIUS } from '../../tools/eraserTool';
import type { DragFeedback, RigidGroup } from '../../tools/GesturePreview';
import type { CanvasController } from '../../../canvas/types';
import type { Editor } from '../../types';
import { BoxView, Outline, ScreenLayer } from './ScreenLayer';

const GUIDE_WIDTH = 1;
/** The alpha channel of the selection area's fill, as two hexadecimal digits. */
const AREA_FILL_ALPHA = '1F';

interface CanvasProps {
  canvas: CanvasController;
}

function RigidGroupView({ canvas, items, transform }: CanvasProps & RigidGroup): ReactElement {
  const styles = useStyles();
  const pivot = canvas.toScreenPoint(transform.pivot);
  const isMove = transform.scale === 1 && transform.angle === 0;
  const transformStyle = {
    transformOrigin: [pivot.x, pivot.y, 0],
    transform: [{ rotate: `${transform.angle}rad` }, { scale: transform.scale }],
  };
  return (
    <View style={[styles.group, !isMove && transformStyle]}>
      <ItemsOverlay canvas={canvas} items={items} offset={transform.offset} />
    </View>
  );
}

function FeedbackView({ canvas, ...feedback }: CanvasProps & DragFeedback): ReactElement {
  const styles = useStyles();
  const viewport = useSettledViewport(canvas);
  const { outlines = [], guides = [], selectionArea, eraserPoint } = feedback;
  return (
    <ScreenLayer canvas={canvas} viewport={viewport}>
      {outlines.map((box, index) => (
        <Outline key={index} box={getOutline(box, viewport)} />
      ))}
      {guides.map((guide, index) => (
        <BoxView
          key={index}
          testID="snap-guide"
          box={toScreenBox(convertBoundsToBox(guide), viewport, GUIDE_WIDTH / 2)}
          style={styles.guide}
        />
      ))}
      {selectionArea && (
        <BoxView
          testID="selection-area"
          box={toScreenBox(convertBoundsToBox(selectionArea), viewport)}
          style={styles.selectionArea}
        />
      )}
      {eraserPoint && (
        <BoxView
          box={toScreenBox({ ...eraserPoint, w: 0, h: 0, rotation: 0 }, viewport, ERASER_RADIUS)}
          style={styles.eraser}
        />
      )}
    </ScreenLayer>
  );
}

/** Draws the gesture in progress. It is the only part of the screen that renders on a pointer move. */
export function GestureLayer({ editor: { canvas, preview } }: { editor: Editor }): ReactElement {
  const { strokes, itemPreview, feedback } = useStore(preview.state);
  return (
    <>
      {strokes.map(({ itemId, ...stroke }) => (
        <LiveStroke key={itemId} canvas={canvas} {...stroke} />
      ))}
      {itemPreview?.rigidGroup && <RigidGroupView canvas={canvas} {...itemPreview.rigidGroup} />}
      {itemPreview && (
        <ItemsOverlay
          canvas={canvas}
          items={itemPreview.redrawnItems}
          itemSource={itemPreview.itemSource}
        />
      )}
      {feedback && <FeedbackView canvas={canvas} {...feedback} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  guide: { backgroundColor: colors.error },
  selectionArea: {
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: 2,
    backgroundColor: colors.primary + AREA_FILL_ALPHA,
  },
  eraser: {
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
    borderRadius: ERASER_RADIUS,
    backgroundColor: colors.floatingBackground,
  },
}));
