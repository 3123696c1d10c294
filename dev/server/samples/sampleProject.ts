import { NOTE_COLORS } from '@inkhall/core/design/palettes';
import { DEFAULT_NOTE_SIZE } from '@inkhall/core/scene/itemDefaults';
import {
  buildNote,
  type DraftBox,
  type DraftItem,
} from '../../../src/features/projects/templates/draftItems';

const MAX_NOTE_TILT_RADIANS = 0.03;

export type Colleague = 'maya' | 'priya' | 'jonas' | 'leo' | 'amara';

/** An item without an `author` is created by the project's owner. */
export type SampleItem = DraftItem & { author?: Colleague };

export interface SampleProject {
  name: string;
  owner: Colleague;
  minutesSinceLastEdit: number;
  items: SampleItem[];
  /** The box of the document item that shows the generated report, if the project has one. */
  reportBox?: DraftBox;
}

/** Returns a note of the default size with a slight tilt that depends on its position. */
export function buildSampleNote(
  author: Colleague,
  colorName: keyof typeof NOTE_COLORS,
  text: string,
  box: Pick<DraftBox, 'x' | 'y'> & Partial<DraftBox>,
): SampleItem {
  const rotation = Math.sin(box.x * 2 + box.y) * MAX_NOTE_TILT_RADIANS;
  const noteBox = { w: DEFAULT_NOTE_SIZE, h: DEFAULT_NOTE_SIZE, rotation, ...box };
  return { ...buildNote(text, NOTE_COLORS[colorName], noteBox), author };
}
