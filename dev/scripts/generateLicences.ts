import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = 'src/features/settings/licences/notices.generated.json';
/** The icon package ships no licence file; this one is the unmodified Apache License 2.0. */
const APACHE_LICENCE_PATH = 'node_modules/typescript/LICENSE.txt';
const MAX_QUERY_OUTPUT_BYTES = 64 * 1024 * 1024;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const MARKDOWN_HEADING_MARK_PATTERN = /^#+ |^[-=]{3,}\s*$/gm;

/** Dependencies of the app's libraries that run only during a build or only in Node. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@(types|jest|jridgewell)\//,
  /^(babel|hermes|jest)-/,
  /^metro-(?!runtime$)/,
  /^(commander|glob|tinyglobby|yargs|ws|form-data|follow-redirects|https-proxy-agent)$/,
];

/** For packages whose package.json has no `license` field. */
const LICENCE_BY_PACKAGE_NAME: Partial<Record<string, string>> = {
  '@nozbe/sqlite': 'Public domain',
  'sql-escape-string': 'MIT',
};

/** A node of the output of `npm query`. `to` holds the `location` of each package that it requires. */
const packageSchema = z.object({
  name: z.string(),
  location: z.string(),
  license: z.string().optional().catch(undefined),
  dependencies: z.record(z.string(), z.string()).catch({}),
  to: z.array(z.string()),
});
type InstalledPackage = z.infer<typeof packageSchema>;

interface LicenceNotice {
  name: string;
  licence: string;
  /** Empty when the package ships no licence file. */
  text: string;
}

function queryInstalledPackages(): InstalledPackage[] {
  const json = execFileSync('npm', ['query', '*'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_QUERY_OUTPUT_BYTES,
  });
  return packageSchema.array().parse(JSON.parse(json));
}

/** Returns the third-party packages that the app and `core/` require, directly or not. */
function findShippedPackages(packages: InstalledPackage[]): InstalledPackage[] {
  const shippedPackages = new Set(
    packages.filter(({ location }) => ['', 'core'].includes(location)),
  );
  // A Set's iterator also visits the entries that are added during the loop.
  for (const { to, dependencies } of shippedPackages) {
    packages
      .filter(({ name, location }) => name in dependencies && to.includes(location))
      .filter(({ name }) => !UNSHIPPED_PACKAGE_PATTERNS.some(pattern => pattern.test(name)))
      .forEach(dependency => shippedPackages.add(dependency));
  }
  return [...shippedPackages].filter(({ location }) => location.includes('node_modules/'));
}

/** Reads a licence file and joins its hard-wrapped lines, so that a phone wraps each paragraph itself. */
function readLicenceFile(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8')
    .replace(MARKDOWN_HEADING_MARK_PATTERN, '')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function buildPackageNotice({ name, location, license }: InstalledPackage): LicenceNotice {
  const text = readdirSync(path.join(ROOT_DIRECTORY, location))
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .map(fileName => readLicenceFile(path.join(location, fileName)))
    .join('\n\n');
  const licence = license ?? LICENCE_BY_PACKAGE_NAME[name];
  if (licence === undefined) {
    throw new Error(`Package ${name} has no license field and no entry in LICENCE_BY_PACKAGE_NAME`);
  }
  return { name, licence, text };
}

function buildAssetNotices(): LicenceNotice[] {
  return [
    { name: 'Inter', licence: 'OFL-1.1', text: readLicenceFile('assets/fonts/OFL.txt') },
    {
      name: 'Material Symbols',
      licence: 'Apache-2.0',
      text: `Copyright Google LLC\n\n${readLicenceFile(APACHE_LICENCE_PATH)}`,
    },
  ];
}

const notices = [
  ...buildAssetNotices(),
  ...findShippedPackages(queryInstalledPackages()).map(buildPackageNotice),
];
const sortedNotices = sortBy(
  uniqBy(notices, notice => notice.name),
  [notice => notice.name.replace('@', '').toLowerCase()],
);
writeFileSync(
  path.join(ROOT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(sortedNotices, null, 2)}\n`,
);
console.log(`Wrote ${sortedNotices.length} notices to ${OUTPUT_PATH}`);
