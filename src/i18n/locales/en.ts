import auth from './en/auth.json';
import canvas from './en/canvas.json';
import common from './en/common.json';
import connection from './en/connection.json';
import documents from './en/documents.json';
import editor from './en/editor.json';
import presence from './en/presence.json';
import projects from './en/projects.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import workspace from './en/workspace.json';

export const ENGLISH_TEXTS = {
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
