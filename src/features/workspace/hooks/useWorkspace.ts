import { useCallback } from 'react';
import { useStartup, type Startup } from '../../../shared/hooks/useStartup';
import { usePreferences } from '../../../shared/preferences/usePreference';
import { useDocumentService } from '../../documents/documentService';
import { openWorkspace, type Workspace } from '../openWorkspace';

export function useWorkspace(projectId: string): Startup<Workspace> {
  const documentService = useDocumentService();
  const preferences = usePreferences();
  return useStartup(
    useCallback(
      () => openWorkspace(projectId, documentService, preferences),
      [projectId, documentService, preferences],
    ),
  );
}
