import { Buffer } from 'node:buffer';
import { toStoredRows } from '../fakes/FakeStore';
import { buildSampleData } from '../support/builders';

export const APP_SCENARIOS = {
  async empty({ preview, t, openApp, captureState }) {
    await openApp();
    await preview.find(t('studies.newStudy')).waitFor();
    await captureState('studies');
    await preview.tap(t('lines.title'), 'tab');
    await captureState('lines');
    await preview.tap(t('lines.newLine'));
    await preview.tap(t('common.save'));
    await captureState('line-name-error');
    await preview.fill(t('common.name'), 'Linie 4');
    await preview.tap(t('common.save'));
    await captureState('builder');
    await preview.tap(t('lines.analysis'));
    await captureState('analysis');
  },

  async settings({ preview, t, language, openApp, captureState }) {
    await openApp(buildSampleData(language));
    await preview.tap(t('settings.title'), 'tab');
    await captureState('main');
    const download = await preview.tapAndDownload(t('backup.create'));
    await preview.tapAndChooseFile(t('backup.restore'), await download.path());
    await preview.find(t('backup.replaceAll')).waitFor();
    await captureState('restore-confirm');
    await preview.tap(t('backup.replaceAll'));
    await captureState('restored');
    await preview.tap(t('common.close'));
    await preview.tapAndChooseFile(t('backup.restore'), {
      name: 'notes.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('notes'),
    });
    await captureState('restore-error');
  },

  async storage({ preview, t, language, captureState }) {
    await preview.open(undefined, '?fault=read');
    await preview.find(t('common.retry')).waitFor();
    await captureState('load-failed');
    await preview.writeRows([['head', '{"schemaVersion":99}']]);
    await preview.open();
    await preview.find(t('common.retry')).waitFor();
    await captureState('newer-version');
    await preview.writeRows([
      ...toStoredRows(buildSampleData(language)),
      ['0/studies/unreadable', '{'],
    ]);
    await preview.open();
    await preview.find(t('common.close')).waitFor();
    await captureState('unreadable-row');
    await preview.setFault('write');
    await preview.tap(t('settings.title'), 'tab');
    await preview.tap('TMU', 'radio');
    await preview.find(t('common.retry')).waitFor();
    await captureState('save-failed');
  },
};
