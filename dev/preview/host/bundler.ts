import { createConnectMiddleware, loadConfig, runBuild, type MetroConfig } from 'metro';
import type { RequestListener } from 'node:http';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

const ENTRY_PATH = 'dev/preview/entry.tsx';

/** The URL under which page/index.html loads the bundle. */
export const BUNDLE_URL = '/dev/preview/entry.bundle?platform=web&dev=true';

function loadPreviewConfig(): ReturnType<typeof loadConfig> {
  // Build errors reach the caller or the browser, so Metro's own terminal output is not needed.
  const reporter: MetroConfig['reporter'] = { update: () => undefined };
  return loadConfig({ config: path.join(__dirname, '../metro.config.js') }).then(config => ({
    ...config,
    reporter,
  }));
}

interface BundleOptions {
  outputPath: string;
  isProduction: boolean;
  /** Relative to the project root. */
  entryPath?: string;
}

export async function buildPreviewBundle({
  outputPath,
  isProduction,
  entryPath = ENTRY_PATH,
}: BundleOptions): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await runBuild(await loadPreviewConfig(), {
    entry: entryPath,
    bundleOut: outputPath,
    platform: 'web',
    dev: !isProduction,
    minify: false,
  });
}

export interface Bundler {
  handleBundleRequest: RequestListener;
  close(): Promise<void>;
}

/** Starts Metro in watch mode, so that reloading the page picks up source changes. */
export async function startBundler(): Promise<Bundler> {
  const { metroServer, end } = await createConnectMiddleware(await loadPreviewConfig());
  return {
    handleBundleRequest: (request, response) =>
      metroServer.processRequest(request, response, error => response.destroy(error ?? undefined)),
    close: end,
  };
}
