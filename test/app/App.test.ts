import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { buildData, buildStudy } from '../support/builders';
import {
  getControl,
  killAndRelaunch,
  press,
  queryControl,
  readStoredState,
  renderApp,
  setAppState,
  touch,
} from '../support/renderApp';
import { openRecorder, openResults } from '../support/userFlows';

test('a failed save is shown while the recording goes on in memory', async () => {
  const platform = await openRecorder();
  platform.store.remainingWriteCount = 0;

  await touch('Start');
  await touch('Next step');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getControl('B', 'heading')).toBeOnTheScreen();
});

test('retrying a failed save stores the state and removes the notice', async () => {
  const platform = await openRecorder();
  platform.store.remainingWriteCount = 0;
  await touch('Start');
  platform.store.remainingWriteCount = Infinity;

  await press('Try again');

  expect(screen.queryByText('Could not save')).toBeNull();
  expect((await readStoredState()).recording).not.toBeNull();
});

test('a failed load can be retried', async () => {
  const platform = createFakePlatform(buildData({ studies: [buildStudy()] }));
  platform.store.unreadableKeys.add('head');
  await renderApp(undefined, platform);
  expect(screen.getByText('Could not load your data')).toBeOnTheScreen();

  platform.store.unreadableKeys.clear();
  await press('Try again');

  expect(getControl('Assembly')).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  const platform = createFakePlatform();
  platform.store.rows.set('head', '{"schemaVersion":2}');

  await renderApp(undefined, platform);

  expect(screen.getByText('Update Taktmark')).toBeOnTheScreen();
});

test('a screen that fails to render leads back to the studies', async () => {
  const platform = await openResults(buildStudy());
  console.error.mockImplementation(() => {});
  jest.spyOn(platform.keepAwake, 'setActive').mockImplementationOnce(() => {
    throw new Error('Simulated failure.');
  });
  await press('Start timing');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Try again');

  expect(getControl('Assembly')).toBeOnTheScreen();
});

test('leaving the foreground saves a debounced edit at once', async () => {
  await renderApp();
  await press('Load sample line');

  await setAppState('background');
  await killAndRelaunch();

  expect(getControl('Pack (sample)')).toBeOnTheScreen();
});

test('files of earlier exports are removed at launch', async () => {
  const platform = createFakePlatform();
  await platform.files.appendBytes(
    '/cache/exports/report.pdf',
    new Uint8Array(1),
  );

  await renderApp(undefined, platform);

  expect(platform.files.contents.size).toBe(0);
});

test('Android’s back button closes a dialog', async () => {
  await openResults(buildStudy());
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await press('More actions');
  system.restore();

  await act(async () => addEventListener.mock.lastCall[1]());

  expect(queryControl('Delete study')).toBeNull();
});
