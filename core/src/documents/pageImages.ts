export const MIN_PAGE_IMAGE_WIDTH = 128;
export const MAX_PAGE_IMAGE_WIDTH = 2048;

/** The pixel widths of page images, ascending. A fixed set bounds the caches of app and server. */
export const PAGE_IMAGE_WIDTHS = [MIN_PAGE_IMAGE_WIDTH, 512, 1024, MAX_PAGE_IMAGE_WIDTH];

/** Returns the smallest page image width that covers `pixelWidth`, or the largest one. */
export function selectPageImageWidth(pixelWidth: number): number {
  return PAGE_IMAGE_WIDTHS.find(width => width >= pixelWidth) ?? MAX_PAGE_IMAGE_WIDTH;
}

/** Returns the file type of the page images of an asset: photographs stay JPEG. */
export function getPageImageExtension(assetMimeType: string): 'jpg' | 'png' {
  return assetMimeType === 'image/jpeg' ? 'jpg' : 'png';
}
