import { range } from 'd3-array';
import { DATASETS } from '../../benchmark/datasets';
import {
  buildData,
  buildLine,
  buildRevision,
  buildStudy,
  buildStudyStation,
} from '../support/builders';

const LONG_TEXT =
  'Getriebegehäusevormontage mit Dichtflächenreinigung und anschließender Sichtprüfung aller Verschraubungen am Lagerschild';
const LONG_NAME = LONG_TEXT.slice(0, 80);

function buildLongNameData(mode, stepCount) {
  const stepNames = range(stepCount).map(index =>
    `${index + 1} ${LONG_TEXT}`.slice(0, 120),
  );
  const cyclesMs = range(4).map(index =>
    stepNames.map(() => 3_660_000 + index * 700_000),
  );
  const study = buildStudy({
    name: LONG_NAME,
    station: LONG_NAME,
    mode,
    stepNames,
    cyclesMs,
  });
  const revision = buildRevision(study, {
    station: LONG_NAME,
    mode,
    cyclesMs: cyclesMs.slice(1),
  });
  const line = buildLine([buildStudyStation(revision, { parallel: 12 })], {
    name: LONG_NAME,
    demand: { partsPerShift: 40, availableMs: 27_000_000 },
  });
  return buildData({
    studies: [study, revision],
    lines: [line],
    settings: { unit: 'tmu' },
  });
}

export const EXTREME_SCENARIOS = {
  async longNames({ preview, t, openApp, captureState }) {
    await openApp(buildLongNameData('timeStudy', 3));
    await preview.find(LONG_NAME).waitFor();
    await captureState('studies');
    await preview.tap(LONG_NAME);
    await captureState('steps');
    await preview.tap(t('results.tabs.cycles'), 'tab');
    await captureState('cycles');
    await preview.tap(t('results.tabs.steps'), 'tab');
    await preview.tap(t('results.compare'));
    await captureState('comparison');
    await preview.tap(t('common.back'));
    await preview.tap(t('common.moreActions'));
    await preview.tap(t('study.recordMore'));
    await preview.tap(t('recorder.start'));
    await captureState('recorder');
    await preview.tap(t('recorder.stop'));
    await preview.tap(t('common.back'));
    await preview.tap(t('lines.title'), 'tab');
    await preview.tap(LONG_NAME);
    await captureState('builder');
    await preview.tap(t('lines.analysis'));
    await captureState('analysis');
    await preview.tap(t('rebalancing.title'));
    await preview.tap(t('rebalancing.findBest'));
    await captureState('no-gain');
  },

  async manySteps({ preview, t, openApp, captureState }) {
    await openApp(buildLongNameData('stepTimer', 30));
    await preview.tap(t('common.actionsFor', { name: LONG_NAME }));
    await preview.tap(t('study.recordMore'));
    await preview.tap(/^2 /, 'radio');
    await captureState('step-timer');
  },

  async large({ preview, t, openApp, captureState }) {
    await openApp(DATASETS.large());
    await preview.find('Long study').waitFor();
    await captureState('studies');
    await preview.tap('Long study');
    await captureState('steps');
    await preview.tap(t('results.tabs.cycles'), 'tab');
    await captureState('cycles');
    await preview.tap(t('common.back'));
    await preview.tap(t('lines.title'), 'tab');
    await preview.tap('Final assembly');
    await preview.tap(t('lines.analysis'));
    await captureState('analysis');
    await preview.tap(t('lines.simulate'));
    await preview.tap(t('simulation.periods.custom'), 'radio');
    await preview.fill(t('simulation.customPeriod'), '720');
    await preview.tap(t('simulation.run'));
    await captureState('simulating');
  },
};
