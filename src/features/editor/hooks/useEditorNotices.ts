import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToasts } from '../../../shared/ui/toasts';
import type { Editor } from '../types';

/** Shows each of the editor's notices as a toast. */
export function useEditorNotices(editor: Editor): void {
  const { t } = useTranslation('editor');
  const toasts = useToasts();
  useEffect(
    () => editor.notices.subscribe(notice => toasts.showToast({ message: t(`notices.${notice}`) })),
    [editor, toasts, t],
  );
}
