import type { LegendEntry } from '../../../../shared/charts/stationChartLayout';
import type { KeyFigure } from '../../../../shared/i18n/lineTexts';
import { NO_VALUE } from '../../../../shared/i18n/localizer';
import type { LabeledValue } from '../../../../shared/i18n/studyTexts';
import { lightColors } from '../../../../shared/theme/colors';
import {
  CONTENT_WIDTH,
  LINE_SPACING,
  PAGE,
  TEXT_STYLES,
  type PageFlow,
} from './PageFlow';

const CARD_HEIGHT = 50;
const CARD_GAP = 8;
const CARD_PADDING = 10;

export function drawKeyFigures(flow: PageFlow, figures: KeyFigure[]): void {
  const { canvas } = flow;
  const width =
    (CONTENT_WIDTH - CARD_GAP * (figures.length - 1)) / figures.length;
  flow.y += 4;
  flow.reserveHeight(CARD_HEIGHT);
  figures.forEach(({ label, value, unit = '' }, index) => {
    const x = PAGE.left + index * (width + CARD_GAP);
    const freeWidth =
      width - 2 * CARD_PADDING - canvas.measureText(unit, TEXT_STYLES.note);
    const size = Math.min(
      17,
      freeWidth / canvas.measureText(value, { size: 1, weight: 'semiBold' }),
    );
    const valueStyle = { size, weight: 'semiBold' } as const;
    canvas.fillBox(
      { x, y: flow.y, width, height: CARD_HEIGHT },
      lightColors.field,
      6,
    );
    canvas.drawText(value, x + CARD_PADDING, flow.y + 19, valueStyle);
    if (value !== NO_VALUE) {
      canvas.drawText(
        unit,
        x + CARD_PADDING + canvas.measureText(value, valueStyle) + 3,
        flow.y + 22,
        TEXT_STYLES.note,
      );
    }
    canvas.drawText(label, x + CARD_PADDING, flow.y + 37, TEXT_STYLES.note);
  });
  flow.y += CARD_HEIGHT + 10;
}

export function drawDetails(flow: PageFlow, details: LabeledValue[]): void {
  const { body } = TEXT_STYLES;
  const labelWidth = Math.max(
    ...details.map(({ label }) => flow.canvas.measureText(label, body)),
  );
  for (const { label, value } of details) {
    flow.reserveHeight(body.size * LINE_SPACING);
    flow.canvas.drawText(
      label,
      PAGE.left,
      flow.y + (body.size * LINE_SPACING) / 2,
      { ...body, color: lightColors.textSecondary },
    );
    flow.addParagraph(value, body, PAGE.left + labelWidth + 16);
    flow.y -= 3;
  }
  flow.y += 6;
}

export function drawLegend(flow: PageFlow, entries: LegendEntry[]): void {
  const { canvas } = flow;
  let x = PAGE.left;
  for (const { label, color, isDashed } of entries) {
    const width = 14 + canvas.measureText(label, TEXT_STYLES.note);
    if (x + width > PAGE.right) {
      x = PAGE.left;
      flow.y += 13;
    }
    if (isDashed) {
      canvas.drawPolyline(
        [
          [x, flow.y + 6],
          [x + 9, flow.y + 6],
        ],
        { color, width: 1, isDashed },
      );
    } else {
      canvas.fillBox({ x, y: flow.y + 2, width: 8, height: 8 }, color, 2);
    }
    canvas.drawText(label, x + 12, flow.y + 6, TEXT_STYLES.note);
    x += width + 10;
  }
  flow.y += 18;
}
