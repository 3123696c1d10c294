import auth from './zh/auth.json';
import canvas from './zh/canvas.json';
import common from './zh/common.json';
import connection from './zh/connection.json';
import documents from './zh/documents.json';
import editor from './zh/editor.json';
import presence from './zh/presence.json';
import projects from './zh/projects.json';
import settings from './zh/settings.json';
import sync from './zh/sync.json';
import workspace from './zh/workspace.json';

export const CHINESE_TEXTS = {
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
