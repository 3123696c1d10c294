// Extracts the Material Symbols listed in assets/iconNames.json, so that only those are bundled.
import { icons as materialSymbols } from '@iconify-json/material-symbols';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import iconNames from '../../assets/iconNames.json';

const OUTPUT_PATH = path.join(__dirname, '../../core/src/design/iconPaths.generated.json');
const FILLED_SUFFIX = '-filled';

function findIconBody(symbolName: string): string | undefined {
  const canonicalName = materialSymbols.aliases?.[symbolName]?.parent ?? symbolName;
  return materialSymbols.icons[canonicalName]?.body;
}

/** The set omits a variant that equals a plainer one, so the variants are tried in order. */
function getIconPath(iconName: string): string {
  const baseName = iconName.replace(FILLED_SUFFIX, '');
  const variants = iconName.endsWith(FILLED_SUFFIX)
    ? ['-rounded', '']
    : ['-outline-rounded', '-outline', '-rounded', ''];
  const body = variants.map(variant => findIconBody(baseName + variant)).find(Boolean);
  const pathData = body?.match(/ d="([^"]+)"/)?.[1];
  if (!pathData) {
    throw new Error(`iconName "${iconName}" is not a Material Symbol`);
  }
  return pathData;
}

const pathsByName = Object.fromEntries(iconNames.map(name => [name, getIconPath(name)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(pathsByName, null, 2)}\n`);
