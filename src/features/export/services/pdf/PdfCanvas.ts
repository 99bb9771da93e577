import { jsPDF } from 'jspdf';
import { lightColors } from '../../../../shared/theme/colors';

export type PdfWeight = 'regular' | 'semiBold';

export interface TextStyle {
  size: number;
  weight?: PdfWeight;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface LineStyle {
  color: string;
  width?: number;
  isDashed?: boolean;
}

const FONT_NAME = 'Inter';
const FONT_STYLES: Record<PdfWeight, string> = {
  regular: 'normal',
  semiBold: 'bold',
};
const MISSING_GLYPH = '□';
const PRINTABLE_ASCII = /^[ -~]*$/;
/** The distance from the vertical centre of a line of text to its baseline, relative to the font size. */
const BASELINE_OFFSET = 0.36;

/** Draws text and shapes on A4 pages, in points from the top left corner. */
export class PdfCanvas {
  readonly document = new jsPDF({
    unit: 'pt',
    format: 'a4',
    putOnlyUsedFonts: true,
    floatPrecision: 2,
  });
  private readonly characterWidths: Record<PdfWeight, Record<string, number>> =
    { regular: {}, semiBold: {} };
  private currentWeight: PdfWeight | null = null;
  private currentTextColor: string | null = null;

  addFont(weight: PdfWeight, base64: string): void {
    this.document.addFileToVFS(`${weight}.ttf`, base64);
    this.document.addFont(`${weight}.ttf`, FONT_NAME, FONT_STYLES[weight]);
  }

  measureText(text: string, { size, weight = 'regular' }: TextStyle): number {
    const widths = this.characterWidths[weight];
    let width = 0;
    for (const character of text) {
      if (widths[character] === undefined) {
        this.selectWeight(weight);
        widths[character] = this.document.getStringUnitWidth(
          this.toPrintableText(character),
        );
      }
      width += widths[character];
    }
    return width * size;
  }

  /** Breaks `text` into lines of at most `width`. Lines past `maxLineCount` are replaced by an ellipsis. */
  wrapText(
    text: string,
    width: number,
    style: TextStyle,
    maxLineCount: number = Infinity,
  ): string[] {
    if (this.measureText(text, style) <= width) {
      return [text];
    }
    this.selectWeight(style.weight ?? 'regular');
    const lines: string[] = this.document
      .setFontSize(style.size)
      .splitTextToSize(this.toPrintableText(text), width);
    return lines.length > maxLineCount
      ? [
          ...lines.slice(0, maxLineCount - 1),
          `${lines[maxLineCount - 1].slice(0, -1)}…`,
        ]
      : lines;
  }

  /** Draws one line of text whose vertical centre is at `y`. */
  drawText(text: string, x: number, y: number, style: TextStyle): void {
    const {
      size,
      weight = 'regular',
      color = lightColors.text,
      align = 'left',
    } = style;
    if (text === '') {
      return;
    }
    const left =
      align === 'left'
        ? x
        : x - this.measureText(text, style) / (align === 'center' ? 2 : 1);
    this.selectWeight(weight);
    if (color !== this.currentTextColor) {
      this.document.setTextColor(color);
      this.currentTextColor = color;
    }
    this.document
      .setFontSize(size)
      .text(this.toPrintableText(text), left, y + size * BASELINE_OFFSET, {
        // Skips bidirectional reordering. Inter has no right-to-left script.
        isOutputVisual: true,
      });
  }

  fillBox(
    { x, y, width, height }: Box,
    color: string,
    radius: number = 0,
  ): void {
    this.document.setFillColor(color);
    if (radius > 0) {
      this.document.roundedRect(x, y, width, height, radius, radius, 'F');
    } else {
      this.document.rect(x, y, width, height, 'F');
    }
  }

  drawPolyline(
    [firstPoint, ...points]: [x: number, y: number][],
    { color, width = 0.5, isDashed }: LineStyle,
  ): void {
    this.document
      .setDrawColor(color)
      .setLineWidth(width)
      .setLineDashPattern(isDashed ? [3, 2] : [], 0);
    this.document.moveTo(...firstPoint);
    points.forEach(point => this.document.lineTo(...point));
    this.document.stroke();
  }

  drawRule(
    x: number,
    y: number,
    width: number,
    color: string = lightColors.border,
  ): void {
    this.fillBox({ x, y: y - 0.25, width, height: 0.5 }, color);
  }

  private selectWeight(weight: PdfWeight): void {
    if (weight !== this.currentWeight) {
      this.document.setFont(FONT_NAME, FONT_STYLES[weight]);
      this.currentWeight = weight;
    }
  }

  /** jspdf drops the rest of a text after a tab, and omits a character that the font lacks. */
  private toPrintableText(text: string): string {
    if (PRINTABLE_ASCII.test(text)) {
      return text;
    }
    const font = this.document.getFont().metadata;
    const hasGlyph = (character: string): boolean =>
      character.length === 1 &&
      font.characterToGlyph(character.charCodeAt(0)) > 0;
    return Array.from(text.replace(/\s/g, ' '), character =>
      hasGlyph(character) ? character : MISSING_GLYPH,
    ).join('');
  }
}
