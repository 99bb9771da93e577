import { runInSequence, type Task } from '../../../../domain/task';
import {
  listKeyFigures,
  type KeyFigure,
} from '../../../../shared/i18n/lineTexts';
import type { ProposalAnalysis } from '../../../../store/selectors/lineSelectors';
import { buildMoveTable } from '../reportTables';
import { drawStationChart } from './drawCharts';
import { drawLineSummary } from './drawLineChapter';
import { drawReportTable, drawTable } from './drawTable';
import type { PageFlow } from './PageFlow';

function formatFigure({ value, unit }: KeyFigure): string {
  return `${value} ${unit}`.trim();
}

export function* drawProposalChapter(
  flow: PageFlow,
  { proposal, before, after, moves, isCurrent }: ProposalAnalysis,
): Task<void> {
  const { localizer, unit } = flow.context;
  const { t, formatDate } = localizer;
  const afterFigures = listKeyFigures(after, unit, localizer);
  flow.addParagraph(
    t('report.proposalIntro', {
      date: formatDate(proposal.savedAt),
      method: t(`study.methods.${proposal.method}`),
    }),
  );
  if (!isCurrent) {
    flow.addParagraph(t('report.proposalOutdated'));
  }
  drawLineSummary(flow, after);
  yield* runInSequence([
    drawTable(
      flow,
      [
        { title: '' },
        { title: t('rebalancing.now'), width: 110, isNumeric: true },
        { title: t('rebalancing.proposal'), width: 110, isNumeric: true },
      ],
      listKeyFigures(before, unit, localizer).map((figure, index) => [
        figure.label,
        formatFigure(figure),
        { text: formatFigure(afterFigures[index]), isStrong: true },
      ]),
    ),
    drawStationChart(flow, after),
    drawReportTable(flow, buildMoveTable(moves, localizer), [
      undefined,
      110,
      110,
      64,
    ]),
  ]);
}
