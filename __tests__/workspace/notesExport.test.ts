import { Scene } from '@inkhall/core/scene/Scene';
import Papa from 'papaparse';
import { getExportFileName } from '../../src/features/workspace/export/exportFiles';
import { formatCsv } from '../../src/features/workspace/export/formatCsv';
import { formatMarkdown } from '../../src/features/workspace/export/formatMarkdown';
import { groupNotesByFrame } from '../../src/features/workspace/export/noteGroups';
import { createI18n } from '../../src/i18n/createI18n';
import { createLogger } from '../../src/shared/logging/logger';
import { buildFrame, buildNote } from '../support/factories';

const i18n = createI18n('en', createLogger());

function exportCsv(items, language = 'en') {
  const t = i18n.getFixedT(language, 'workspace');
  return formatCsv(groupNotesByFrame(new Scene(items), t), t);
}

function exportMarkdown(items) {
  const t = i18n.getFixedT('en', 'workspace');
  return formatMarkdown('Retro', groupNotesByFrame(new Scene(items), t), t);
}

function getExportedCell(text) {
  return Papa.parse(exportCsv([buildNote({ content: { text } })]), { header: true }).data[0].Note;
}

describe('CSV', () => {
  test('has a row with the frame, text, colour and author of each note', () => {
    expect(
      exportCsv([
        buildFrame({ content: { title: 'Actions' } }),
        buildNote({ content: { text: 'Ship it' } }),
      ]),
    ).toBe('\ufeff"Frame","Note","Colour","Author"\r\n"Actions","Ship it","Yellow","Maya Chen"');
  });

  test('uses the semicolon that a German spreadsheet expects', () => {
    expect(exportCsv([], 'de')).toContain('"Rahmen";"Notiz"');
  });

  test('preserves quotes, commas, line breaks and every script', () => {
    const text = 'Say "hi", then\n你好 مرحبا 🎉';

    expect(getExportedCell(text)).toBe(text);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line'])(
    'escapes the formula %j',
    text => {
      expect(getExportedCell(text)).toBe(`'${text}`);
    },
  );
});

describe('Markdown', () => {
  test('groups the notes under their frames', () => {
    const items = [
      buildFrame({ content: { title: 'Actions' } }),
      buildNote({ content: { text: 'Ship it' } }),
      buildNote({ x: 900, content: { text: 'Later' } }),
    ];

    expect(exportMarkdown(items)).toBe(
      '# Retro\n\n## Actions\n\n- Ship it\n\n## Not in a frame\n\n- Later\n',
    );
  });

  test('omits a note with no text', () => {
    expect(exportMarkdown([buildNote({ content: { text: ' ' } })])).toBe('# Retro\n');
  });

  test.each([
    ['<img src=x>', '- \\<img src=x\\>'],
    ['[link](a)', '- \\[link\\](a)'],
    ['**bold**', '- \\*\\*bold\\*\\*'],
    ['1. First', '- 1\\. First'],
    ['Title\r\n\r\n===', '- Title  \n  \\==='],
  ])('keeps %j literal', (text, expected) => {
    expect(exportMarkdown([buildNote({ content: { text } })])).toBe(`# Retro\n\n${expected}\n`);
  });
});

test.each([
  ['Q1/Q2: plan?', 'Q1 Q2 plan.csv'],
  ['../../notes', 'notes.csv'],
  ['回顾 🎉', '回顾 🎉.csv'],
  ['???', 'Inkhall.csv'],
])('names the export of "%s" %s', (title, expected) => {
  expect(getExportFileName(title, 'csv')).toBe(expected);
});
