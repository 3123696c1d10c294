import iconPaths from './iconPaths.generated.json';

/** Material Symbols as path data in a 24 × 24 box. `npm run generate` rebuilds them from assets/iconNames.json. */
export const ICON_PATHS = iconPaths;

export type IconName = keyof typeof ICON_PATHS;
