import type { ReactElement } from 'react';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { closeTopLayer } from '../commands/closeTopLayer';
import { useDisplayedDraft } from '../hooks/useDisplayedDraft';
import { useEditorNotices } from '../hooks/useEditorNotices';
import { useSettledViewport } from '../hooks/useSettledViewport';
import { getOutline } from '../selection/selectionGeometry';
import { layoutDraft } from '../text/draftLayout';
import type { TextDraft } from '../text/textDraft';
import type { Editor } from '../types';
import { DraftInput } from './overlay/DraftInput';
import { EmptyHint } from './overlay/EmptyHint';
import { GestureLayer } from './overlay/GestureLayer';
import { Outline, ScreenLayer } from './overlay/ScreenLayer';
import { SelectionLayer } from './overlay/SelectionLayer';

function DraftLayer({ editor, draft }: { editor: Editor; draft: TextDraft }): ReactElement {
  const viewport = useSettledViewport(editor.canvas);
  return (
    <>
      <ScreenLayer canvas={editor.canvas} viewport={viewport}>
        <Outline box={getOutline(layoutDraft(draft).item, viewport)} />
      </ScreenLayer>
      <DraftInput key={draft.item.id} editor={editor} draft={draft} />
    </>
  );
}

/** Everything that the editor draws above the tiles. It is a child of CanvasView. */
export function EditorOverlay({ editor }: { editor: Editor }): ReactElement {
  const draft = useDisplayedDraft(editor);
  useEditorNotices(editor);
  useAndroidBack(() => closeTopLayer(editor));
  return (
    <>
      <GestureLayer editor={editor} />
      {draft ? (
        <DraftLayer editor={editor} draft={draft} />
      ) : (
        <>
          <EmptyHint editor={editor} />
          <SelectionLayer editor={editor} />
        </>
      )}
    </>
  );
}
