import { NOTE_COLORS } from '@inkhall/core/design/palettes';
import { THEME_COLORS } from '@inkhall/core/design/themeColors';
import { startStandInServer } from '../../../dev/server/startStandInServer';
import { readImageSize, readPixelColor } from '../../documents/fixtures/imageFiles';
import { buildNote, buildUnknownItem } from '../../support/factories';
import { createFileClient } from '../assets/fileClient';

let server, client;

beforeAll(async () => {
  server = await startStandInServer();
  client = await createFileClient(server);
});

afterAll(() => server.close());

async function fetchThumbnailPath(projectId) {
  const { data: projects } = await client.httpClient.get('/projects');
  return projects.find(project => project.id === projectId).thumbnailPath;
}

async function fetchThumbnail(projectId, theme = 'light') {
  return (await client.getFile(`${await fetchThumbnailPath(projectId)}?theme=${theme}`)).data;
}

async function seedNoteProject() {
  const note = buildNote({ content: { text: '' } });
  const { project } = await server.seedProject({ items: [note] });
  const author = { id: project.ownerId, displayName: project.ownerName };
  const editNote = (kind, payload) =>
    server.commitEdits(project.id, author, [{ kind, itemId: note.id, payload }]);
  return { project, editNote };
}

test('has no thumbnail before the first op', async () => {
  const { project } = await server.seedProject();

  expect(await fetchThumbnailPath(project.id)).toBeNull();
});

test('is three times the size at which the app shows it', async () => {
  const { project } = await seedNoteProject();

  expect(await readImageSize(await fetchThumbnail(project.id))).toEqual({
    width: 336,
    height: 240,
  });
});

test.each(['light', 'dark'])('has the canvas colour of the %s theme', async theme => {
  const { project } = await seedNoteProject();

  expect(await readPixelColor(await fetchThumbnail(project.id, theme), 0, 0)).toBe(
    THEME_COLORS[theme].canvasBackground,
  );
});

test('gets a new path after an edit', async () => {
  const { project, editNote } = await seedNoteProject();

  await editNote('update', { x: 40 });

  expect(await fetchThumbnailPath(project.id)).not.toBe(project.thumbnailPath);
});

test('shows an edit that follows a cached thumbnail', async () => {
  const { project, editNote } = await seedNoteProject();
  await fetchThumbnail(project.id);

  await editNote('update', { style: { fillColor: NOTE_COLORS.pink } });

  expect(await readPixelColor(await fetchThumbnail(project.id), 0.5, 0.5)).toBe(NOTE_COLORS.pink);
});

test('is blank after the last item is deleted', async () => {
  const { project, editNote } = await seedNoteProject();

  await editNote('delete', {});

  expect(await readPixelColor(await fetchThumbnail(project.id), 0.5, 0.5)).toBe(
    THEME_COLORS.light.canvasBackground,
  );
});

test('draws an unknown item as a grey box', async () => {
  const { project } = await server.seedProject({ items: [buildUnknownItem()] });

  expect(await readPixelColor(await fetchThumbnail(project.id), 0.32, 0.25)).toBe(
    THEME_COLORS.light.unsupportedFill,
  );
});
