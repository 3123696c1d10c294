import path from 'node:path';
import { buildPreviewBundle } from '../../dev/preview/host/bundler';

/** Builds the development bundle, which reports React's warnings, unless PREVIEW_BUNDLE_PATH names one. */
export default async function buildBundle(): Promise<void> {
  if (process.env.PREVIEW_BUNDLE_PATH === undefined) {
    const outputPath = path.join(__dirname, '../../dev/.output/development.js');
    await buildPreviewBundle({ outputPath, isProduction: false });
    process.env.PREVIEW_BUNDLE_PATH = outputPath;
  }
}
