import { buildProjectIndex, searchProjects } from '../../src/features/projects/list/projectIndex';
import { buildProject } from '../support/factories';

function listNames(projects, { sortOrder = 'name', searchText = '', language = 'en' } = {}) {
  const entries = projects.map(overrides => ({
    project: buildProject(overrides),
    isCached: false,
    pendingOpCount: 0,
  }));
  const index = buildProjectIndex(entries, sortOrder, language);
  return searchProjects(index, searchText).map(entry => entry.project.name);
}

test('sorts by edited time across UTC offsets, most recent first', () => {
  const projects = [
    { name: 'Earlier', updatedAt: '2027-01-04T10:00:00+02:00' },
    { name: 'Later', updatedAt: '2027-01-04T09:00:00Z' },
  ];

  expect(listNames(projects, { sortOrder: 'edited' })).toEqual(['Later', 'Earlier']);
});

test('sorts names without regard to case or accents', () => {
  const projects = [{ name: 'Zebra' }, { name: 'Étude' }, { name: 'atlas' }];

  expect(listNames(projects)).toEqual(['atlas', 'Étude', 'Zebra']);
});

test('sorts numbers in names by value', () => {
  expect(listNames([{ name: 'Sprint 24' }, { name: 'Sprint 9' }])).toEqual([
    'Sprint 9',
    'Sprint 24',
  ]);
});

test('sorts Chinese names by pinyin', () => {
  expect(listNames([{ name: '周会' }, { name: '回顾' }], { language: 'zh' })).toEqual([
    '回顾',
    '周会',
  ]);
});

test.each(['cafe', 'CAFÉ', '  menu caf '])('finds "Café menu" by "%s"', searchText => {
  expect(listNames([{ name: 'Café menu' }, { name: 'Roadmap' }], { searchText })).toEqual([
    'Café menu',
  ]);
});

test('matches pattern characters in the search text literally', () => {
  expect(
    listNames([{ name: 'Plan (v2.*)' }, { name: 'Plan v22' }], { searchText: '(v2.*' }),
  ).toEqual(['Plan (v2.*)']);
});
