import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TILE_SIZE, type TileLevelSnapshot } from '../tiles/TileLevel';
import type { CanvasController } from '../types';
import { DrawingView } from './DrawingView';
import { WorldLayer } from './WorldLayer';

type TileViewProps = Omit<TileLevelSnapshot['tiles'][number], 'key'>;

const TileView = memo(({ left, top, commands }: TileViewProps): ReactElement => {
  return (
    <DrawingView
      testID="canvas-tile"
      commands={commands}
      width={TILE_SIZE}
      height={TILE_SIZE}
      style={[styles.tile, { left, top }]}
    />
  );
});

/** Screen readers skip the tiles, whose text is cut into lines; they read the board in its outline. */
export function TileLayer({ canvas }: { canvas: CanvasController }): ReactElement {
  const { levels, isComplete } = useStore(canvas.internals.renderer.tiles.store);
  return (
    <View
      aria-hidden
      testID={isComplete ? 'canvas-tiles-complete' : 'canvas-tiles-partial'}
      style={styles.layer}
    >
      {levels.map(({ id, origin, zoom, tiles }) => (
        <WorldLayer key={id} canvas={canvas} origin={origin} zoom={zoom}>
          {tiles.map(({ key, ...tile }) => (
            <TileView key={key} {...tile} />
          ))}
        </WorldLayer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: { position: 'absolute' },
});
