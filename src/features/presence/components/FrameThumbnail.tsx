import { getBoxBounds } from '@inkhall/core/geometry/boxes';
import type { Size } from '@inkhall/core/geometry/types';
import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { SceneThumbnail } from '../../canvas/components/SceneThumbnail';
import type { CanvasController } from '../../canvas/types';

const PICTURE_INSET = 6;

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
  const bounds = useMemo(() => getBoxBounds(frame), [frame]);

  return (
    <View aria-hidden style={[styles.card, size, isCurrent && styles.currentCard]}>
      <SceneThumbnail
        canvas={canvas}
        scene={canvas.scene}
        bounds={bounds}
        width={size.width - 2 * PICTURE_INSET}
        height={size.height - 2 * PICTURE_INSET}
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
