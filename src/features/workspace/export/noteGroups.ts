import { NOTE_COLORS } from '@inkhall/core/design/palettes';
import type { NoteItem } from '@inkhall/core/protocol/boardItems';
import { DEFAULT_NOTE_COLOR } from '@inkhall/core/scene/itemDefaults';
import type { Scene } from '@inkhall/core/scene/Scene';
import { findKey } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { buildOutline } from '../outline/buildOutline';

interface ExportedNote {
  text: string;
  colorName: string;
  authorName: string;
}

export interface NoteGroup {
  /** Null for the notes that lie in no frame. */
  frameTitle: string | null;
  notes: ExportedNote[];
}

function describeNote(note: NoteItem, t: TFunction<'workspace'>): ExportedNote {
  const fillColor = note.style.fillColor ?? DEFAULT_NOTE_COLOR;
  const colorKey = findKey(NOTE_COLORS, color => color === fillColor.toUpperCase());
  return {
    text: note.content.text.trim(),
    colorName: colorKey ? t(`export.colors.${colorKey}`) : fillColor,
    authorName: note.createdByName ?? '',
  };
}

/** Returns the notes that have text, grouped and ordered as in the outline. */
export function groupNotesByFrame(scene: Scene, t: TFunction<'workspace'>): NoteGroup[] {
  return buildOutline(scene)
    .map(({ frame, items }) => ({
      frameTitle: frame && (frame.content.title.trim() || t('outline.untitledFrame')),
      notes: items
        .filter(item => item.type === 'note')
        .map(note => describeNote(note, t))
        .filter(note => note.text !== ''),
    }))
    .filter(group => group.notes.length > 0);
}
