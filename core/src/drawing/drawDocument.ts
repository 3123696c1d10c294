import type { IconName } from '../design/icons';
import type { ColorToken } from '../design/themeColors';
import { getDocumentKind, type DocumentKind } from '../documents/documentTypes';
import type { Rectangle, Size } from '../geometry/types';
import type { UploadState } from '../protocol/assets';
import type { DocumentItem } from '../protocol/boardItems';
import { layoutSingleLine } from '../text/textLayout';
import type { Drawing } from './Drawing';
import { drawIcon, drawPlaceholder } from './drawPlaceholder';
import { drawTextLayout } from './drawText';
import { Path } from './Path';
import { buildRectanglePath } from './shapePaths';
import { BoxProjection, HAIRLINE_WIDTH } from './surfaces';

// In world units on a card of the default size.
export const DOCUMENT_CARD = { width: 160, height: 192, footerHeight: 54, cornerRadius: 8 };
const PAGE_INSET = 14;
const TYPE_ICON_SIZE = 48;
const FOOTER_ICON = { left: 10, top: 16, size: 22 };
const FOOTER_TEXT = { left: 40, right: 8 };
const NAME_LINE = { top: 8, height: 20, fontSize: 14 };
const DETAILS_LINE = { top: 28, height: 16, fontSize: 12 };

const ICON_BY_KIND: Record<DocumentKind, IconName> = {
  pdf: 'description',
  image: 'image',
  text: 'description',
  spreadsheet: 'table-chart',
  presentation: 'slideshow',
  unknown: 'draft',
};

const BACKGROUND_BY_UPLOAD_STATE: Record<UploadState, ColorToken> = {
  pending: 'primaryContainer',
  uploading: 'primaryContainer',
  failed: 'errorContainer',
  done: 'insetBackground',
};

/** A card's footer, corners and page margins grow with the card by this factor. */
export function getDocumentScale({ w, h }: DocumentItem): number {
  return Math.max(Math.min(w / DOCUMENT_CARD.width, h / DOCUMENT_CARD.height), 0);
}

/** Returns whether an image was available. */
function drawImage(
  drawing: Drawing,
  projection: BoxProjection,
  item: DocumentItem,
  area: Rectangle,
): boolean {
  const width = area.width * projection.zoom;
  const height = area.height * projection.zoom;
  const uri = width > 0 && height > 0 ? drawing.options.getImageUri(item, width) : null;
  if (uri !== null) {
    const placement = projection.getPlacement(area.x, area.y);
    const bounds = buildRectanglePath(projection, area);
    drawing.addCommand({ kind: 'image', uri, placement, width, height }, bounds);
  }
  return uri !== null;
}

function drawPreview(
  drawing: Drawing,
  projection: BoxProjection,
  item: DocumentItem,
  area: Size,
): void {
  const { colors, options } = drawing;
  const { uploadState, mimeType } = item.content;
  if (uploadState === 'failed') {
    const label = options.labels.uploadFailed;
    drawPlaceholder(drawing, projection, area, {
      iconName: 'error-filled',
      label,
      color: colors.error,
    });
    return;
  }
  if (uploadState !== 'done') {
    const label = options.labels.uploading;
    drawPlaceholder(drawing, projection, area, {
      iconName: 'cloud-upload',
      label,
      color: colors.primary,
    });
    return;
  }
  const scale = getDocumentScale(item);
  const inset = PAGE_INSET * scale;
  const page = { x: inset, y: inset, width: area.width - 2 * inset, height: area.height - inset };
  if (!drawImage(drawing, projection, item, page)) {
    const size = TYPE_ICON_SIZE * scale;
    drawIcon(drawing, projection, {
      name: ICON_BY_KIND[getDocumentKind(mimeType)],
      x: (area.width - size) / 2,
      y: (area.height - size) / 2,
      size,
      color: colors.controlOutline,
    });
  }
}

function drawFooter(
  drawing: Drawing,
  projection: BoxProjection,
  item: DocumentItem,
  top: number,
): void {
  const { colors, options } = drawing;
  const { fileName, mimeType, pageCount, sizeBytes } = item.content;
  const scale = getDocumentScale(item);
  const getLineArea = (line: typeof NAME_LINE): Rectangle => ({
    x: FOOTER_TEXT.left * scale,
    y: top + line.top * scale,
    width: item.w - (FOOTER_TEXT.left + FOOTER_TEXT.right) * scale,
    height: line.height * scale,
  });
  const fileSize = options.labels.formatFileSize(sizeBytes);
  const details = pageCount
    ? `${options.labels.formatPageCount(pageCount)} · ${fileSize}`
    : fileSize;
  const nameLayout = layoutSingleLine(
    fileName,
    getLineArea(NAME_LINE),
    'Inter-SemiBold',
    NAME_LINE.fontSize * scale,
  );
  const detailsLayout = layoutSingleLine(
    details,
    getLineArea(DETAILS_LINE),
    'Inter-Regular',
    DETAILS_LINE.fontSize * scale,
  );

  drawIcon(drawing, projection, {
    name: ICON_BY_KIND[getDocumentKind(mimeType)],
    x: FOOTER_ICON.left * scale,
    y: top + FOOTER_ICON.top * scale,
    size: FOOTER_ICON.size * scale,
    color: colors.foregroundSubtle,
  });
  drawTextLayout(drawing, projection, nameLayout, colors.foreground);
  drawTextLayout(drawing, projection, detailsLayout, colors.foregroundSubtle);
}

function drawCard(drawing: Drawing, projection: BoxProjection, item: DocumentItem): void {
  const { colors } = drawing;
  const scale = getDocumentScale(item);
  const radius = DOCUMENT_CARD.cornerRadius * scale;
  const footerTop = item.h - DOCUMENT_CARD.footerHeight * scale;
  const buildBandPath = (y: number, height: number, cornerRadius: number): Path =>
    buildRectanglePath(projection, { x: 0, y, width: item.w, height }, cornerRadius);
  const cardPath = buildBandPath(0, item.h, radius);
  const dividerPath = new Path()
    .moveTo(projection.projectPoint(0, footerTop))
    .lineTo(projection.projectPoint(item.w, footerTop));
  const previewPaint = { color: colors[BACKGROUND_BY_UPLOAD_STATE[item.content.uploadState]] };
  const borderPaint = { color: colors.divider, strokeWidth: HAIRLINE_WIDTH };

  drawing.addPath(cardPath, { color: colors.panelBackground });
  drawing.addPath(buildBandPath(0, footerTop, radius), previewPaint);
  // Squares the two corners of the preview that meet the footer.
  drawing.addPath(buildBandPath(footerTop - radius, radius, 0), previewPaint);
  drawPreview(drawing, projection, item, { width: item.w, height: footerTop });
  drawFooter(drawing, projection, item, footerTop);
  drawing.addPath(dividerPath, borderPaint);
  drawing.addPath(cardPath, borderPaint);
}

/** A picture or a single page fills its box once its image is available. Everything else is a card. */
export function drawDocument(drawing: Drawing, item: DocumentItem): void {
  const projection = new BoxProjection(item, drawing.surface);
  const { uploadState, mimeType, pageNumber } = item.content;
  const isPicture = getDocumentKind(mimeType) === 'image' || typeof pageNumber === 'number';
  const box = { x: 0, y: 0, width: item.w, height: item.h };
  if (isPicture && uploadState === 'done' && drawImage(drawing, projection, item, box)) {
    // A white page would have no edge on a frame.
    drawing.addPath(buildRectanglePath(projection, box), {
      color: drawing.colors.divider,
      strokeWidth: HAIRLINE_WIDTH,
    });
  } else {
    drawCard(drawing, projection, item);
  }
}
