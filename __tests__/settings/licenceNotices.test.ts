import corePackage from '../../core/package.json';
import appPackage from '../../package.json';
import notices from '../../src/features/settings/licences/notices.generated.json';

const noticeNames = notices.map(notice => notice.name);

test('every dependency has a notice, which `npm run generate` writes', () => {
  const dependencyNames = Object.keys({ ...appPackage.dependencies, ...corePackage.dependencies });

  const missingNames = dependencyNames.filter(
    name => name !== corePackage.name && !noticeNames.includes(name),
  );

  expect(missingNames).toEqual([]);
});

test.each(['Inter', 'Material Symbols'])('the bundled asset %s has a notice', assetName => {
  expect(noticeNames).toContain(assetName);
});
