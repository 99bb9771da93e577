import { buildData, buildSampleData, buildStudy } from '../support/builders';

async function openNewStudy({ preview, t, openApp }, mode) {
  const stepNames = [
    'fetchHousing',
    'pressFrontBearing',
    'pressRearBearing',
    'checkSeat',
    'changePallet',
  ].map(key => t(`sample.${key}`));
  await openApp(
    buildData({
      studies: [
        buildStudy({
          name: t('sample.pressBearings'),
          station: 'OP 10',
          mode,
          stepNames,
        }),
      ],
    }),
  );
  await preview.tap(t('sample.pressBearings'));
  await preview.tap(
    t(mode === 'video' ? 'study.markVideo' : 'study.startTiming'),
  );
}

export const MEASURING_SCENARIOS = {
  async recorder({ preview, t, language, openApp, captureState }) {
    await openApp(buildSampleData(language));
    await preview.tap(
      `${t('sample.pressBearings')} ${t('sample.studySuffix')}`,
    );
    await preview.tap(t('study.recordMore'));
    await captureState('ready');
    await preview.tapAndWait(t('recorder.start'), 1_200);
    await preview.tapAndWait(t('recorder.nextStep'), 1_100);
    await captureState('running');
    const interruptionButton = preview.find(
      t('recorder.holdInterruption'),
      'switch',
    );
    await preview.touchDown(interruptionButton);
    await captureState('held');
    await preview.touchUp();
    await preview.drag(interruptionButton, { deltaY: -90 });
    await captureState('locked');
    await preview.page.reload();
    await preview.find(t('recorder.keepTiming')).waitFor();
    await captureState('background-time');
  },

  async stepTimer(context) {
    const { preview, t, captureState } = context;
    await openNewStudy(context, 'stepTimer');
    await captureState('ready');
    await preview.tapAndWait(t('sample.fetchHousing'), 500, 'radio');
    await preview.tap(t('sample.checkSeat'), 'radio');
    await captureState('running');
  },

  async stopwatch(context) {
    const { preview, t, captureState } = context;
    await openNewStudy(context, 'simple');
    await captureState('ready');
    for (const key of ['start', 'lap', 'lap', 'lap']) {
      await preview.tapAndWait(t(`recorder.${key}`));
    }
    await captureState('running');
    await preview.tap(t('recorder.reset'));
    await captureState('reset');
  },

  async video(context) {
    const { preview, t, captureState } = context;
    await openNewStudy(context, 'video');
    await captureState('none');
    await preview.setFault('videoPermission');
    await preview.tap(t('video.choose'));
    await captureState('denied');
    await preview.setFault('videoCopy');
    await preview.tap(t('video.choose'));
    await captureState('copying');
    await preview.setFault('videoPlayer');
    await preview.find(t('video.unplayable.title'), 'heading').waitFor();
    await captureState('unplayable');
    await preview.setFault('frameIndex');
    await preview.tap(t('video.choose'));
    await preview.find(t('video.markStart')).waitFor();
    await captureState('assumed-rate');
    await preview.setFault();
    await preview.tap(t('video.chooseAnother'));
    await preview.tapAndWait(t('video.markStart'));
    for (const x of [25, 60, 90, 110, 140, 165]) {
      await preview
        .find(t('video.position'), 'slider')
        .tap({ position: { x, y: 24 } });
      await preview.tapAndWait(t('video.markStepEnd'));
    }
    await preview.tapAndWait(t('video.markStepEnd'));
    await captureState('mark-refused');
    await preview
      .find(t('video.position'), 'slider')
      .tap({ position: { x: 195, y: 24 } });
    await captureState('marking');
    await preview.tap(t('common.done'));
    await preview.tap(t('results.tabs.cycles'), 'tab');
    await preview.tap(
      `${t('study.cycleNumber', { number: 1 })} · ${t('sample.fetchHousing')}`,
    );
    await preview.tap(t('results.showFrame'));
    await preview.tap('+1 s');
    await captureState('move-mark');
  },

  async missingVideo({ preview, t, openApp, captureState }) {
    const study = buildStudy({ mode: 'video', videoUri: 'videos/missing.mp4' });
    await openApp(buildData({ studies: [study] }));
    await preview.tap(study.name);
    await preview.tap(t('study.markVideo'));
    await captureState('main');
  },
};
