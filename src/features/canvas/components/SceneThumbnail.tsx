import { getFittedCamera, toWorldPoint } from '@inkhall/core/geometry/camera';
import type { Bounds, Size } from '@inkhall/core/geometry/types';
import type { Scene } from '@inkhall/core/scene/Scene';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSceneCommands } from '../hooks/useSceneCommands';
import type { CanvasController } from '../types';
import { DrawingView } from './DrawingView';

interface SceneThumbnailProps extends Size {
  scene: Scene;
  /** The world rectangle to show, centred and as large as fits. */
  bounds: Bounds;
  /** The open canvas of `scene`, which supplies document images and edits. */
  canvas?: CanvasController;
}

/** A small picture of part of a scene, with a transparent background. */
export function SceneThumbnail({
  scene,
  bounds,
  width,
  height,
  canvas,
}: SceneThumbnailProps): ReactElement {
  const { minX, minY, maxX, maxY } = bounds;
  const surface = useMemo(() => {
    const size = { width, height };
    const camera = getFittedCamera({ minX, minY, maxX, maxY }, size, { minZoom: 0 });
    return { ...size, origin: toWorldPoint({ x: 0, y: 0 }, camera, size), zoom: camera.zoom };
  }, [minX, minY, maxX, maxY, width, height]);
  const commands = useSceneCommands(scene, surface, canvas);

  return (
    <View aria-hidden style={styles.thumbnail}>
      <DrawingView commands={commands} width={width} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { pointerEvents: 'none' },
});
