import auth from './de/auth.json';
import canvas from './de/canvas.json';
import common from './de/common.json';
import connection from './de/connection.json';
import documents from './de/documents.json';
import editor from './de/editor.json';
import presence from './de/presence.json';
import projects from './de/projects.json';
import settings from './de/settings.json';
import sync from './de/sync.json';
import workspace from './de/workspace.json';

export const GERMAN_TEXTS = {
  auth,
  canvas,
  common,
  connection,
  documents,
  editor,
  presence,
  projects,
  settings,
  sync,
  workspace,
};
