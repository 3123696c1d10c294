import { parseEmailList } from '../../src/features/projects/sharing/parseEmailList';

test.each([
  ' Sam@Example.org ',
  'sam@example.org,',
  'mailto:sam@example.org',
  '<sam@example.org>',
  'Sam Rivera <sam@example.org>',
  '"Rivera, Sam" <sam@example.org>',
  'sam@example.org <sam@example.org>',
])('reads one address from %j', text => {
  expect(parseEmailList(text)).toEqual({ isValid: true, emails: ['sam@example.org'] });
});

test.each([
  'sam@example.org, leo@example.org',
  'sam@example.org\r\nleo@example.org',
  'sam@example.org，leo@example.org',
  'sam@example.org Leo Santos <leo@example.org>',
  'Sam Rivera <sam@example.org>; "Santos, Leo" <leo@example.org>',
])('reads two addresses from %j', text => {
  expect(parseEmailList(text)).toEqual({
    isValid: true,
    emails: ['sam@example.org', 'leo@example.org'],
  });
});

test('returns the first part that is not an address', () => {
  expect(parseEmailList('sam@example.org, leo, amara@')).toEqual({
    isValid: false,
    invalidText: 'leo',
  });
});

test('reads no address from blank text', () => {
  expect(parseEmailList('  ')).toEqual({ isValid: true, emails: [] });
});
