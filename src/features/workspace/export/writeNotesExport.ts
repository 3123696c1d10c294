import type { TFunction } from 'i18next';
import { generateId } from '../../../shared/utils/generateId';
import type { Workspace } from '../openWorkspace';
import { formatCsv } from './formatCsv';
import { formatMarkdown } from './formatMarkdown';
import { groupNotesByFrame } from './noteGroups';

/** Resolves with the path of the notes file. It joins the file cache, which Sign out removes. */
export async function writeNotesExport(
  { session, canvas, documents }: Workspace,
  format: 'csv' | 'md',
  t: TFunction<'workspace'>,
): Promise<string> {
  const { fileCache, platform } = documents.service;
  const groups = groupNotesByFrame(canvas.scene, t);
  const text =
    format === 'csv'
      ? formatCsv(groups, t)
      : formatMarkdown(session.state.getState().project.name, groups, t);

  const exportId = generateId();
  const temporaryPath = `${platform.fileStorage.cacheDirectory}/${exportId}`;
  await platform.fileStorage.appendBytes(temporaryPath, new TextEncoder().encode(text));
  return fileCache.importFile({ url: exportId, extension: format }, temporaryPath);
}
