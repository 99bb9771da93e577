import { UNIT_LABELS } from '../../../../domain/time/units';
import { describeStationCount } from '../../../../shared/i18n/lineTexts';
import { joinDetails } from '../../../../shared/i18n/localizer';
import { listNames } from '../../../../shared/i18n/studyTexts';
import { darkColors, lightColors } from '../../../../shared/theme/colors';
import type { LineReport } from '../../types/report';
import { drawDetails } from './drawBlocks';
import { drawLineSummary } from './drawLineChapter';
import { CONTENT_WIDTH, PAGE, TEXT_STYLES, type PageFlow } from './PageFlow';

export const APP_NAME = 'Taktmark';
const COVER_PANEL_HEIGHT = 520;
const COVER_BARS_HEIGHT = 130;
const CONTENTS_STYLE = { size: 10.5 } as const;

const CONTENTS_LINE_HEIGHT = 14;

interface ContentsEntry {
  chapterNumber: number;
  lines: string[];
  /** The page on which the entry itself stands. */
  pageNumber: number;
  y: number;
  height: number;
}

/** Draws the line's station times as a silhouette at the foot of the cover panel. */
function drawCoverBars(
  { canvas }: PageFlow,
  { analysis: { loads, lineCycleMs } }: LineReport,
): void {
  const columnWidth = Math.min(56, CONTENT_WIDTH / loads.length);
  loads.forEach(({ effectiveMs, isBottleneck }, index) => {
    const height = (effectiveMs / lineCycleMs) * COVER_BARS_HEIGHT;
    const x = PAGE.right - (loads.length - index - 0.2) * columnWidth;
    canvas.fillBox(
      { x, y: COVER_PANEL_HEIGHT - height, width: columnWidth * 0.8, height },
      isBottleneck ? darkColors.primary : darkColors.headerGradient[2],
    );
  });
}

export function drawCover(flow: PageFlow, report: LineReport): void {
  const {
    canvas,
    context: { localizer, createdAt, method, unit },
  } = flow;
  const { t, formatDate } = localizer;
  const observers = [
    ...new Set(
      report.studies.flatMap(({ analysis }) => analysis.study.observer || []),
    ),
  ];
  canvas.fillBox(
    { x: 0, y: 0, width: PAGE.width, height: COVER_PANEL_HEIGHT },
    darkColors.headerGradient[0],
  );
  drawCoverBars(flow, report);
  canvas.fillBox(
    { x: 0, y: COVER_PANEL_HEIGHT, width: PAGE.width, height: 5 },
    darkColors.primary,
  );
  canvas.drawText(APP_NAME, PAGE.left, 64, {
    size: 14,
    weight: 'semiBold',
    color: darkColors.text,
  });

  flow.y = 160;
  flow.addParagraph(t('report.lineReport').toUpperCase(), {
    size: 11,
    weight: 'semiBold',
    color: darkColors.accent,
  });
  flow.addParagraph(report.line.name, {
    size: 28,
    weight: 'semiBold',
    color: darkColors.onPrimary,
  });
  flow.addParagraph(
    joinDetails(
      describeStationCount(report.line, localizer),
      formatDate(createdAt),
    ),
    { size: 12, color: darkColors.textSecondary },
  );

  flow.y = COVER_PANEL_HEIGHT + 44;
  drawLineSummary(flow, report.analysis);
  flow.y += 20;
  drawDetails(flow, [
    { label: t('study.method'), value: t(`study.methods.${method}`) },
    {
      label: t('study.unit'),
      value: `${t(`study.units.${unit}`)} (${UNIT_LABELS[unit]})`,
    },
    ...(observers.length > 0
      ? [{ label: t('study.observer'), value: listNames(observers, localizer) }]
      : []),
  ]);
}

/** Reserves a row for each title. `drawContentsEntry` fills it once the page number is known. */
export function reserveContents(
  flow: PageFlow,
  titles: string[],
): ContentsEntry[] {
  flow.startPage();
  flow.addParagraph(
    flow.context.localizer.t('report.contents'),
    TEXT_STYLES.chapter,
  );
  return titles.map((title, index) => {
    const lines = flow.canvas.wrapText(
      title,
      CONTENT_WIDTH - 70,
      CONTENTS_STYLE,
    );
    const height = (lines.length + 1) * CONTENTS_LINE_HEIGHT;
    flow.reserveHeight(height);
    flow.y += height;
    return {
      chapterNumber: index + 1,
      lines,
      pageNumber: flow.getPageNumber(),
      y: flow.y - height,
      height,
    };
  });
}

/** Draws `entry` with a link to the current page. */
export function drawContentsEntry(flow: PageFlow, entry: ContentsEntry): void {
  const { canvas } = flow;
  const pageNumber = flow.getPageNumber();
  const textY = entry.y + CONTENTS_LINE_HEIGHT;
  canvas.document.setPage(entry.pageNumber);
  canvas.drawText(String(entry.chapterNumber), PAGE.left, textY, {
    ...CONTENTS_STYLE,
    weight: 'semiBold',
    color: lightColors.accent,
  });
  entry.lines.forEach((line, index) =>
    canvas.drawText(
      line,
      PAGE.left + 28,
      textY + index * CONTENTS_LINE_HEIGHT,
      CONTENTS_STYLE,
    ),
  );
  canvas.drawText(String(pageNumber), PAGE.right, textY, {
    ...CONTENTS_STYLE,
    align: 'right',
  });
  canvas.drawRule(PAGE.left, entry.y + entry.height, CONTENT_WIDTH);
  canvas.document.link(PAGE.left, entry.y, CONTENT_WIDTH, entry.height, {
    pageNumber,
  });
  canvas.document.setPage(pageNumber);
}
