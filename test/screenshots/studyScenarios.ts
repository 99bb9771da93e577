import {
  buildData,
  buildSampleData,
  buildStudy,
  SKIPPED,
} from '../support/builders';

export const STUDY_SCENARIOS = {
  async studies({ preview, t, language, openApp, captureState }) {
    await openApp(buildSampleData(language));
    await preview.find(t('studies.newStudy')).waitFor();
    await captureState('list');
    await preview.tap(
      t('common.actionsFor', {
        name: `${t('sample.fitGearSet')} ${t('sample.studySuffix')}`,
      }),
    );
    await captureState('menu');
    await preview.tap(t('study.delete'));
    await captureState('delete');
    await preview.tap(t('common.cancel'));
    await preview.fill(t('common.search'), 'xyz');
    await captureState('no-match');
  },

  async editor({ preview, t, openApp, captureState }) {
    await openApp();
    await preview.tap(t('studies.newStudy'));
    await preview.tap(t('common.save'));
    await captureState('error');
    await preview.fill(t('common.name'), t('sample.fitGearSet'));
    await preview.fill(t('line.station'), 'OP 20');
    await preview.tap(t('studyEditor.views.text'), 'radio');
    await preview.fill(
      t('studyEditor.stepText'),
      [
        'insertShaft',
        'slideGears',
        'fitCirclips',
        'checkBacklash',
        'applyGrease',
      ]
        .map(key => t(`sample.${key}`))
        .join('\n'),
    );
    await captureState('text');
    await preview.tap(t('studyEditor.views.list'), 'radio');
    await captureState('list');
    await preview.tap(t('common.moveItem', { name: t('sample.insertShaft') }));
    await captureState('reorder');
    await preview.tap(t('common.close'));
    await preview.tap(t('common.back'));
    await captureState('discard');
  },

  async results({ preview, t, language, openApp, captureState }) {
    await openApp(buildSampleData(language));
    await preview.tap(`${t('sample.fitGearSet')} ${t('sample.studySuffix')}`);
    await preview.tap('IQR', 'radio');
    await preview.tap(t('sample.slideGears'));
    await captureState('steps');
    await preview.tap(t('results.tabs.cycles'), 'tab');
    await captureState('cycles');
    await preview.tap(
      `${t('study.cycleNumber', { number: 3 })} · ${t('sample.slideGears')}`,
    );
    await preview.fill(t('study.time'), language === 'de' ? '1.200' : '1,200');
    await preview.tap(t('common.save'));
    await captureState('time-error');
    await preview.tap(t('common.cancel'));
    await preview.tap(`${t('results.tabs.interruptions')} 2`, 'tab');
    await captureState('interruptions');
    await preview.tap(t('study.unit'));
    await captureState('unit');
    await preview.tap(t('common.close'));
    await preview.tap(t('study.enoughCycles'));
    await captureState('accuracy');
    await preview.tap(t('common.cancel'));
    await preview.tap(t('results.compare'));
    await captureState('comparison');
    await preview.tap(t('common.back'));
    await preview.tap(t('common.moreActions'));
    await captureState('menu');
    await preview.tap(t('study.standardTime'));
    await captureState('standard-time');
    await preview.tap(t('standardTime.allowances'));
    await captureState('allowances');
    await preview.tap(t('common.cancel'));
    await preview.tap(t('sample.slideGears'));
    await captureState('rating');
    await preview.tap(t('common.cancel'));
    await preview.tap(t('common.back'));
    await preview.tap(t('export.title'));
    await preview.setFault('fileWrite');
    await preview.tap(t('export.share'));
    await preview.page.getByRole('alert').waitFor();
    await captureState('export-error');
    await preview.tap(t('common.back'));
    await preview.tap(t('results.newRevision'));
    await captureState('empty');
    await preview.tap(t('results.revisions'));
    await captureState('revisions');
  },

  async gaps({ preview, t, openApp, captureState }) {
    const stepNames = [
      t('sample.insertShaft'),
      t('sample.slideGears'),
      t('sample.fitCirclips'),
    ];
    const study = buildStudy({
      stepNames,
      cyclesMs: [
        [8_310, SKIPPED, null],
        [8_660, 13_580, null],
        [7_940, null, null],
        [8_520],
      ],
    });
    study.cycles[1].deleted = true;
    study.cycles[2].times[1].flag = 'missed';
    study.cycles[0].times[0].measuredMs = 18_310;
    await openApp(buildData({ studies: [study] }));
    await preview.tap(study.name);
    await captureState('steps');
    await preview.tap(t('results.tabs.cycles'), 'tab');
    await captureState('cycles');
    await preview.tap(t('results.tabs.interruptions'), 'tab');
    await captureState('interruptions');
    await preview.tap(t('results.compare'));
    await captureState('one-revision');
    await preview.tap(t('common.back'));
    await preview.tap(t('common.moreActions'));
    await preview.tap(t('study.edit'));
    await preview.tap(t('studyEditor.views.text'), 'radio');
    await preview.fill(
      t('studyEditor.stepText'),
      [...stepNames.slice(1), t('sample.applyGrease')].join('\n'),
    );
    await preview.tap(t('common.save'));
    await captureState('renamed-or-removed');
  },
};
