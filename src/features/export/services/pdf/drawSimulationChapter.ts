import { calculateStateShares } from '../../../../domain/simulation/stateShares';
import {
  MACHINE_STATES,
  type SimRun,
} from '../../../../domain/simulation/types';
import { runInSequence, type Task } from '../../../../domain/task';
import { describeParallelStation } from '../../../../shared/i18n/lineTexts';
import { joinDetails } from '../../../../shared/i18n/localizer';
import {
  describeFailure,
  describeRun,
  explainRun,
  listRunFigures,
} from '../../../../shared/i18n/simulationTexts';
import { drawKeyFigures } from './drawBlocks';
import { drawOutputChart } from './drawCharts';
import { drawTable } from './drawTable';
import type { PageFlow } from './PageFlow';

function* drawFailureTable(
  flow: PageFlow,
  { failures, result }: SimRun,
): Task<void> {
  const { localizer } = flow.context;
  const { t } = localizer;
  if (failures.length > 0) {
    flow.addHeading(t('simulation.failureCount', { count: failures.length }));
    yield* drawTable(
      flow,
      [{ title: t('line.station') }, { title: t('simulation.failure') }],
      failures.map(failure => [
        result.stations.find(({ stationId }) => stationId === failure.stationId)
          ?.name ?? '',
        describeFailure(failure, localizer),
      ]),
    );
  }
}

function* drawStateTable(flow: PageFlow, { result }: SimRun): Task<void> {
  const { t, formatPercent } = flow.context.localizer;
  flow.addHeading(t('simulation.utilization'));
  yield* drawTable(
    flow,
    [
      { title: t('line.station') },
      ...MACHINE_STATES.map(state => ({
        title: t(`simulation.states.${state}`),
        width: 62,
        isNumeric: true,
      })),
    ],
    result.stations.map(station => [
      describeParallelStation(station),
      ...calculateStateShares(station).map(share =>
        formatPercent(share.percent, 1),
      ),
    ]),
  );
}

export function* drawSimulationChapter(
  flow: PageFlow,
  run: SimRun,
): Task<void> {
  const { localizer } = flow.context;
  flow.addParagraph(
    joinDetails(
      describeRun(run, localizer),
      localizer.formatDateTime(run.createdAt),
    ),
  );
  drawKeyFigures(flow, listRunFigures(run, localizer));
  flow.addParagraph(explainRun(run, localizer));
  drawOutputChart(flow, run);
  yield* runInSequence([
    drawFailureTable(flow, run),
    drawStateTable(flow, run),
  ]);
}
