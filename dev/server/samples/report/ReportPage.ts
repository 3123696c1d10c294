import type { Point, Rectangle } from '@inkhall/core/geometry/types';
import { rgb, type PDFFont, type PDFPage } from 'pdf-lib';

/** In PDF points. */
export const PAGE = { width: 360, height: 496, left: 24, right: 336 };

const COLORS = {
  black: rgb(0.07, 0.09, 0.11),
  grey: rgb(0.36, 0.4, 0.45),
  paleGrey: rgb(0.85, 0.87, 0.9),
  navy: rgb(0.08, 0.22, 0.48),
  blue: rgb(0.12, 0.42, 0.92),
  paleBlue: rgb(0.72, 0.83, 0.99),
};
type ColorName = keyof typeof COLORS;

/** The fraction of a text's width that lies left of its `x`. */
const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const LINE_HEIGHT_RATIO = 1.4;

type ReportFonts = Record<'regular' | 'bold', PDFFont>;

interface TextOptions extends Point {
  size?: number;
  weight?: keyof ReportFonts;
  color?: ColorName;
  anchor?: keyof typeof ANCHOR_FRACTIONS;
}

/** Draws on a PDF page in coordinates whose origin is the top-left corner. */
export class ReportPage {
  constructor(
    private readonly page: PDFPage,
    private readonly fonts: ReportFonts,
  ) {}

  /** `y` is the first baseline. The text wraps at the width between the page margins. */
  drawText(text: string, options: TextOptions): void {
    const { x, y, size = 13, weight = 'regular', color = 'black', anchor = 'left' } = options;
    const font = this.fonts[weight];
    this.page.drawText(text, {
      x: x - font.widthOfTextAtSize(text, size) * ANCHOR_FRACTIONS[anchor],
      y: PAGE.height - y,
      size,
      font,
      color: COLORS[color],
      maxWidth: PAGE.right - PAGE.left,
      lineHeight: size * LINE_HEIGHT_RATIO,
    });
  }

  fillRectangle({ x, y, width, height }: Rectangle, color: ColorName): void {
    this.page.drawRectangle({
      x,
      y: PAGE.height - y - height,
      width,
      height,
      color: COLORS[color],
    });
  }

  strokePath(svgPath: string, color: ColorName, width: number): void {
    this.page.drawSvgPath(svgPath, {
      x: 0,
      y: PAGE.height,
      borderColor: COLORS[color],
      borderWidth: width,
    });
  }

  drawDivider(y: number): void {
    this.strokePath(`M${PAGE.left} ${y}H${PAGE.right}`, 'paleGrey', 1);
  }
}
