import { getItemText } from '@inkhall/core/text/itemText';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../shared/api/ApiError';
import { downloadBoardExport } from '../api/downloadBoardExport';
import { EXPORT_MIME_TYPES, getExportFileName, type ExportRequest } from '../export/exportFiles';
import { UnsyncedProjectError, waitUntilSynced } from '../export/waitUntilSynced';
import { writeNotesExport } from '../export/writeNotesExport';
import type { Workspace } from '../openWorkspace';

interface ExportTask {
  isRunning: boolean;
  /** From 0 to 1; null until the download starts. */
  progress: number | null;
  errorMessage: string | null;
  startExport: (request: ExportRequest) => void;
}

function describeExportError(error: Error, t: TFunction<'workspace'>): string {
  if (error instanceof UnsyncedProjectError) {
    return t('export.errors.unsynced');
  }
  if (!(error instanceof ApiError)) {
    return t('export.errors.storage');
  }
  if (error.response === null) {
    return t('export.errors.unreachable');
  }
  return error.response.status === 413 ? t('export.errors.tooLarge') : t('export.errors.server');
}

/**
 * Creates an export and passes it to the share sheet. It is cancelled as soon as `isVisible` is
 * false, because an iOS modal that unmounts under a share sheet stays and blocks all touches.
 */
export function useExport(
  workspace: Workspace,
  isVisible: boolean,
  onShared: () => void,
): ExportTask {
  const { t, i18n } = useTranslation('workspace');
  const [progress, setProgress] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);
  const { session, canvas, documents } = workspace;

  async function createFile(
    { format, frameId }: ExportRequest,
    signal: AbortSignal,
  ): Promise<string> {
    if (format === 'csv' || format === 'md') {
      return writeNotesExport(workspace, format, t);
    }
    await waitUntilSynced(session);
    return downloadBoardExport(
      documents.service,
      session.projectId,
      { format, frameId, language: i18n.language },
      { signal, onProgress: setProgress },
    );
  }

  async function shareExport(request: ExportRequest): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(null);
    const path = await createFile(request, signal);

    const frame = request.frameId ? canvas.scene.getItem(request.frameId) : undefined;
    const title = compact([
      session.state.getState().project.name,
      frame && getItemText(frame),
    ]).join(' - ');
    if (!signal.aborted) {
      await documents.service.platform.shareFile({
        path,
        fileName: getExportFileName(title, request.format),
        mimeType: EXPORT_MIME_TYPES[request.format],
      });
    }
  }

  const { mutate, reset, isPending, error } = useMutation({ mutationFn: shareExport });
  useEffect(
    () => () => {
      abortController.current?.abort();
      reset();
    },
    [isVisible, reset],
  );

  return {
    isRunning: isPending,
    progress,
    errorMessage: error && describeExportError(error, t),
    startExport: request => mutate(request, { onSuccess: onShared }),
  };
}
