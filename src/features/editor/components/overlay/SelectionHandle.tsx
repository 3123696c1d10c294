import { rotatePoint } from '@inkhall/core/geometry/points';
import type { Box, Point } from '@inkhall/core/geometry/types';
import type { ReactElement } from 'react';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { Icon } from '../../../../shared/ui/Icon';
import { ROTATE_HANDLE_DISTANCE, type Handle } from '../../selection/selectionGeometry';
import { getCenteredBox } from '../../transforms/boxTransforms';
import { BoxView } from './ScreenLayer';

const SIZES = {
  resize: { width: 12, height: 12 },
  rotate: { width: 28, height: 28 },
  textWidth: { width: 8, height: 22 },
  arrowEnd: { width: 16, height: 16 },
  stem: { width: 2, height: ROTATE_HANDLE_DISTANCE },
};

interface SelectionHandleProps {
  handle: Handle;
  /** The outline's rotation, in radians. */
  rotation: number;
}

export function SelectionHandle({ handle, rotation }: SelectionHandleProps): ReactElement {
  const styles = useStyles();
  const { kind, point } = handle;
  const getBox = (center: Point, part: keyof typeof SIZES): Box => ({
    ...getCenteredBox(center, SIZES[part]),
    rotation,
  });
  const stemCenter = rotatePoint(
    { x: point.x, y: point.y - ROTATE_HANDLE_DISTANCE / 2 },
    point,
    rotation,
  );

  return (
    <>
      {kind === 'rotate' && <BoxView box={getBox(stemCenter, 'stem')} style={styles.stem} />}
      <BoxView
        testID={`${kind}-handle`}
        box={getBox(point, kind)}
        style={[styles.handle, kind === 'resize' && styles.squareHandle]}
      >
        {kind === 'rotate' && <Icon name="refresh" size={18} color="primary" />}
      </BoxView>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stem: { backgroundColor: colors.primary },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: SIZES.rotate.width / 2,
    backgroundColor: colors.floatingBackground,
  },
  squareHandle: { borderRadius: 3 },
}));
