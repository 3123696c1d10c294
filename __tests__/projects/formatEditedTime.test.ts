import { formatEditedTime } from '../../src/features/projects/list/formatEditedTime';
import { createTranslator } from './createTranslator';

const FRIDAY_AFTERNOON = new Date('2027-03-26T15:00:00');

test.each([
  ['2027-03-26T14:59:30', 'Edited just now'],
  ['2027-03-26T14:58:00', 'Edited 2 min ago'],
  ['2027-03-26T14:00:00', 'Edited 1 h ago'],
  ['2027-03-26T00:10:00', 'Edited 14 h ago'],
  ['2027-03-25T23:50:00', 'Edited yesterday'],
  ['2027-03-22T09:00:00', 'Edited Monday'],
  ['2027-03-19T18:00:00', 'Edited 19 Mar'],
  ['2026-12-31T09:00:00', 'Edited 31 Dec 2026'],
])('describes %s as "%s"', (editedAt, expectedText) => {
  expect(formatEditedTime(new Date(editedAt), FRIDAY_AFTERNOON, createTranslator('en'))).toBe(
    expectedText,
  );
});

test('counts hours for an edit from shortly before midnight', () => {
  const editedAt = new Date('2027-03-25T23:00:00');
  const now = new Date('2027-03-26T01:00:00');

  expect(formatEditedTime(editedAt, now, createTranslator('en'))).toBe('Edited 2 h ago');
});

test('treats a time ahead of the device clock as now', () => {
  const editedAt = new Date('2027-03-26T17:00:00');

  expect(formatEditedTime(editedAt, FRIDAY_AFTERNOON, createTranslator('en'))).toBe(
    'Edited just now',
  );
});

test.each([
  ['de', 'Am 12. März'],
  ['zh', '3月12日编辑'],
])('formats a date for language %s', (language, expectedText) => {
  const editedAt = new Date('2027-03-12T09:00:00');

  expect(formatEditedTime(editedAt, FRIDAY_AFTERNOON, createTranslator(language))).toBe(
    expectedText,
  );
});
