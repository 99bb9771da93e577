import {
  buildData,
  buildLine,
  buildRevision,
  buildSampleData,
  buildStudy,
  buildStudyStation,
} from '../support/builders';

async function openSampleLine({ preview, t, language, openApp }) {
  await openApp(buildSampleData(language));
  await preview.tap(t('lines.title'), 'tab');
  await preview.tap(t('sample.line'));
}

export const LINE_SCENARIOS = {
  async builder(context) {
    const { preview, t, captureState } = context;
    await openSampleLine(context);
    await captureState('main');
    await preview.tap(t('lines.addStation'));
    await captureState('add');
    await preview.tap(t('line.kinds.study'));
    await captureState('choose-study');
    await preview.tap(t('common.close'));
    for (const key of ['buffer', 'conveyor', 'closeHousing', 'leakTest']) {
      await preview.tap(t(`sample.${key}`));
      await captureState(key);
      await preview.tap(t('common.back'));
    }
    await preview.tap(t('sample.leakTest'));
    await preview.tap(t('lines.addStop'));
    await preview.tap(t('common.save'));
    await captureState('stop-error');
    await preview.tap(t('common.cancel'));
    await preview.tap(t('common.back'));
    await preview.tap(t('common.moreActions'));
    await preview.tap(t('lines.delete'));
    await captureState('delete');
    await preview.tap(t('common.cancel'));
    await preview.tap(t('common.back'));
    await captureState('list');
  },

  async analysis(context) {
    const { preview, t, captureState } = context;
    await openSampleLine(context);
    await preview.tap(t('lines.analysis'));
    await captureState('main');
    await preview.tap(t('sample.closeHousing'));
    await captureState('station');
    await preview.tap(t('common.close'));
    await preview.page
      .getByText(t('line.figureLimits'))
      .scrollIntoViewIfNeeded();
    await captureState('planning');
    await preview.tap(t('lines.editTakt'));
    await captureState('takt');
    await preview.tap(t('common.cancel'));
    await preview.tap(t('export.title'));
    await captureState('export');
  },

  async rebalancing(context) {
    const { preview, t, captureState } = context;
    await openSampleLine(context);
    await preview.tap(t('lines.analysis'));
    await preview.tap(t('rebalancing.title'));
    await preview.tap(t('rebalancing.findBest'));
    await captureState('proposal');
    await preview.tap(t('sample.pressBearings'));
    await captureState('steps');
    await preview.tap(t('sample.checkSeat'));
    await captureState('move');
    await preview.tap(t('common.close'));
    await preview.tap(t('rebalancing.save'));
    await preview.find(t('rebalancing.delete')).scrollIntoViewIfNeeded();
    await captureState('saved');
  },

  async simulation(context) {
    const { preview, t, captureState } = context;
    await openSampleLine(context);
    await preview.tap(t('lines.simulate'));
    await captureState('empty');
    await preview.tap(t('simulation.addFailure'));
    await preview.tap(t('line.station'));
    await preview.tap(t('sample.leakTest'), 'radio');
    await preview.fill(t('simulation.startsAfter'), '9');
    await preview.fill(t('common.duration'), '30');
    await preview.tap(t('common.save'));
    await captureState('failure-error');
    await preview.fill(t('simulation.startsAfter'), '2');
    await preview.tap(t('common.save'));
    await preview.tap(t('simulation.run'));
    await preview.find(t('simulation.produced'), 'group').waitFor();
    await captureState('result');
    await preview.tap(t('sample.pack'));
    await preview
      .find(t('simulation.outputOverTime'), 'img')
      .scrollIntoViewIfNeeded();
    await captureState('chart');
    await preview.tap(t('simulation.savedRuns'));
    await captureState('runs');
  },

  async invalidLine({ preview, t, openApp, captureState }) {
    const study = buildStudy({ name: t('sample.pack'), cyclesMs: [[30_000]] });
    const line = buildLine([
      buildStudyStation(study),
      buildStudyStation({ id: null, name: t('sample.fitGearSet') }),
    ]);
    await openApp(
      buildData({
        studies: [study, buildRevision(study, { cyclesMs: [[25_000]] })],
        lines: [line],
      }),
    );
    await preview.tap(t('lines.title'), 'tab');
    await captureState('list');
    await preview.tap(line.name);
    await captureState('builder');
    await preview.tap(t('lines.analysis'));
    await captureState('analysis');
  },
};
