import type { ColorScheme } from '../design/themeColors';
import type { Point, Size } from '../geometry/types';
import type { DocumentItem } from '../protocol/boardItems';
import type { Scene } from '../scene/Scene';
import type { FontFamily } from '../text/textLayout';

/** A position on the surface, and a rotation in radians about it. */
export interface Placement extends Point {
  rotation: number;
}

export interface Paint {
  color: string;
  opacity?: number;
  /** Strokes the path with round caps and joins. Without it, the path is filled by the non-zero rule. */
  strokeWidth?: number;
  dashPattern?: [dashLength: number, gapLength: number];
}

export interface PathCommand {
  kind: 'path';
  /** SVG path data, in surface coordinates unless there is a `placement`. */
  data: string;
  paint: Paint;
  placement?: Placement & { scale: number };
}

/** One line of text. `placement` is the left end of its baseline. */
export interface TextCommand {
  kind: 'text';
  text: string;
  placement: Placement;
  /** The measured width, which is an upper bound for scripts that Inter lacks. */
  width: number;
  fontFamily: FontFamily;
  fontSize: number;
  color: string;
}

/** An image, centred in a rectangle and as large as fits. `placement` is the top-left corner. */
export interface ImageCommand extends Size {
  kind: 'image';
  uri: string;
  placement: Placement;
}

export type DrawCommand = PathCommand | TextCommand | ImageCommand;

/** A drawing area of `width` × `height` points that shows the world from `origin` at `zoom`. */
export interface Surface extends Size {
  origin: Point;
  zoom: number;
}

/** The texts that are drawn on items, in the reader's language. */
export interface DrawLabels {
  unsupportedItem: string;
  uploading: string;
  uploadFailed: string;
  formatPageCount(pageCount: number): string;
  formatFileSize(sizeBytes: number): string;
}

export interface DrawOptions {
  /** Finds the items that arrows attach to, and those under ink. */
  scene: Pick<Scene, 'getItem' | 'findItemsInBounds' | 'hasItemAtPoint'>;
  colorScheme: ColorScheme;
  labels: DrawLabels;
  /** Returns an image of `item` to draw `width` points wide, or null for its type icon. */
  getImageUri(item: DocumentItem, width: number): string | null;
  /** This item is drawn without its text, which a text input shows. */
  editedItemId?: string | null;
}
