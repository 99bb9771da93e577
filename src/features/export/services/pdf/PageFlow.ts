import { lightColors } from '../../../../shared/theme/colors';
import type { ReportContext } from '../../types/report';
import type { PdfCanvas, TextStyle } from './PdfCanvas';

export const PAGE = {
  width: 595.28,
  height: 841.89,
  left: 48,
  right: 547.28,
  top: 76,
  bottom: 782,
} as const;
export const CONTENT_WIDTH = PAGE.right - PAGE.left;
export const LINE_SPACING = 1.4;

export const TEXT_STYLES = {
  chapter: { size: 19, weight: 'semiBold' },
  heading: { size: 9, weight: 'semiBold', color: lightColors.accent },
  body: { size: 9.5 },
  strong: { size: 9.5, weight: 'semiBold' },
  note: { size: 8, color: lightColors.textSecondary },
} as const satisfies Record<string, TextStyle>;

/** Places content from top to bottom and starts a new page when one is full. */
export class PageFlow {
  readonly canvas: PdfCanvas;
  readonly context: ReportContext;
  /** The top of the free space on the current page. */
  y: number = PAGE.top;

  constructor(canvas: PdfCanvas, context: ReportContext) {
    this.canvas = canvas;
    this.context = context;
  }

  getPageNumber(): number {
    return this.canvas.document.getNumberOfPages();
  }

  startPage(): void {
    this.canvas.document.addPage();
    this.y = PAGE.top;
  }

  /** Starts a new page unless `height` fits on this one. Returns whether it did. */
  reserveHeight(height: number): boolean {
    const isFull = this.y + height > PAGE.bottom;
    if (isFull) {
      this.startPage();
    }
    return isFull;
  }

  addParagraph(
    text: string,
    style: TextStyle = TEXT_STYLES.body,
    x: number = PAGE.left,
    width: number = PAGE.right - x,
  ): void {
    const lineHeight = style.size * LINE_SPACING;
    for (const line of this.canvas.wrapText(text, width, style)) {
      this.reserveHeight(lineHeight);
      this.canvas.drawText(line, x, this.y + lineHeight / 2, style);
      this.y += lineHeight;
    }
    this.y += style.size / 2;
  }

  /** Keeps the heading on one page with the `contentHeight` that follows it. */
  addHeading(title: string, contentHeight: number = 80): void {
    this.y += 12;
    this.reserveHeight(20 + contentHeight);
    this.addParagraph(title, TEXT_STYLES.heading);
  }
}
