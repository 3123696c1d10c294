import { buildCreateEdit, buildNote } from '../support/factories';
import { openTestSession } from './openTestSession';

test('shows an edit synchronously', async () => {
  const a = buildNote();
  const { session, receiveItems } = await openTestSession({ items: [a] });
  const note = buildNote();

  session.submitEdits([buildCreateEdit(note)]);
  receiveItems([{ ...a, x: 5 }]);

  expect(session.getItem(note.id)).toMatchObject({ content: note.content });
  expect(session.getItem(a.id)).toMatchObject({ x: 5 });
});
