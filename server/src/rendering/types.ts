import type { ColorScheme } from '@inkhall/core/design/themeColors';

export const EXPORT_LANGUAGES = ['en', 'de', 'zh'] as const;
export type ExportLanguage = (typeof EXPORT_LANGUAGES)[number];

export interface RenderOptions {
  format: 'thumbnail' | 'png' | 'pdf';
  colorScheme: ColorScheme;
  language: ExportLanguage;
  /** Limits an export to this frame. */
  frameId?: string;
}

export interface RenderTask extends RenderOptions {
  title: string;
  /** A file with the JSON of one live item per line. */
  itemsPath: string;
  outputPath: string;
}

/** A page image that a rendering shows. */
export interface ImageRequest {
  assetId: string;
  pageNumber: number;
  pixelWidth: number;
}

export interface ResolvedImage extends ImageRequest {
  filePath: string;
}
