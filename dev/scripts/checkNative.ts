// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runMain, UsageError } from '@inkhall/server/startup/lifecycle';
import { z } from 'zod';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PLATFORMS = ['android', 'ios'] as const;
const UNSHIPPED_SOURCE_PATTERN =
  /^(dev|e2e|__tests__|server|node_modules\/(react-dom|react-native-web))\//;
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });
const autolinkingSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

/** Returns the standard output. The standard error is printed only after a failure. */
function runCommand(command: string, commandArguments: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new UsageError(`${command} ${commandArguments.join(' ')} failed:\n${error ?? stderr}`);
  }
  return stdout;
}

function checkPatches(): void {
  runCommand('npx', ['patch-package', '--error-on-fail']);
  console.log('Patches: applied');
}

function checkAutolinking(): void {
  const configJson = runCommand('npx', ['react-native', 'config']);
  const { dependencies } = autolinkingSchema.parse(JSON.parse(configJson));
  for (const [packageName, { platforms }] of Object.entries(dependencies)) {
    const unlinkedPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (unlinkedPlatform) {
      throw new UsageError(`${packageName} is not linked for ${unlinkedPlatform}`);
    }
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries on both platforms`);
}

function checkCodegen(outputDirectory: string): void {
  runCommand('npx', ['react-native', 'codegen', `--outputPath=${outputDirectory}`]);
  console.log('Codegen: generated for both platforms');
}

function checkBundleSources(sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const unshippedSources = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new UsageError(`The release bundle contains:\n${unshippedSources.join('\n')}`);
  }
}

function checkReleaseBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkBundleSources(sourceMapPath);
  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMegabytes} MB of Hermes bytecode, with no development code`);
}

runMain(async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'inkhall-native-'));
  try {
    checkPatches();
    checkAutolinking();
    checkCodegen(outputDirectory);
    PLATFORMS.forEach(platform => checkReleaseBundle(platform, outputDirectory));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
});
