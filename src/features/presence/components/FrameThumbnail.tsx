import { expandBounds, getBoundsSize } from '@inkhall/core/geometry/bounds';
import { getBoxBounds } from '@inkhall/core/geometry/boxes';
import type { Size } from '@inkhall/core/geometry/types';
import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { SceneThumbnail } from '../../canvas/components/SceneThumbnail';
import type { CanvasController } from '../../canvas/types';

const PICTURE_INSET = 6;
/** In world units. It includes the border, and gives a frame of zero size a finite scale. */
const FRAME_MARGIN = 2;

interface FrameThumbnailProps {
  canvas: CanvasController;
  frame: FrameItem;
  size: Size;
  isCurrent: boolean;
}

export function FrameThumbnail({
  canvas,
  frame,
  size,
  isCurrent,
}: FrameThumbnailProps): ReactElement {
  const styles = useStyles();
  const bounds = expandBounds(getBoxBounds(frame), FRAME_MARGIN);
  // The picture has the frame's proportions, so that it does not show the frame's neighbours.
  const { width, height } = getBoundsSize(bounds);
  const scale = Math.min(
    (size.width - 2 * PICTURE_INSET) / width,
    (size.height - 2 * PICTURE_INSET) / height,
  );

  return (
    <View aria-hidden style={[styles.card, size, isCurrent && styles.currentCard]}>
      <SceneThumbnail
        canvas={canvas}
        scene={canvas.scene}
        bounds={bounds}
        width={Math.ceil(width * scale)}
        height={Math.ceil(height * scale)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.canvasBackground,
  },
  currentCard: { borderWidth: 2, borderColor: colors.primary },
}));
