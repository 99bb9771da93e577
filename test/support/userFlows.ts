import { buildData, buildLine, buildStudy } from './builders';
import {
  fireTouchEvent,
  getControl,
  press,
  renderApp,
  typeText,
} from './renderApp';

export async function openResults(study, data = {}) {
  const platform = await renderApp(buildData({ studies: [study], ...data }));
  await press(study.name);
  return platform;
}

export async function openRecorder(studyFields = {}, settings = {}) {
  const study = buildStudy(studyFields);
  const platform = await renderApp(buildData({ studies: [study], settings }));
  await press(`Actions for ${study.name}`);
  await press(/^(Start timing|Record more cycles|Mark the video)/);
  return platform;
}

export async function openLine(stations, { studies = [], ...lineFields } = {}) {
  const line = buildLine(stations, lineFields);
  const platform = await renderApp(buildData({ studies, lines: [line] }));
  await press('Lines', 'tab');
  await press(line.name);
  return platform;
}

export function getInterruptionButton() {
  return getControl('Hold for special time', 'switch');
}

export async function holdInterruption(platform, durationMs) {
  await fireTouchEvent(getInterruptionButton(), 'responderGrant');
  platform.clock.advance(durationMs);
  await fireTouchEvent(getInterruptionButton(), 'responderRelease');
}

export async function addFailure(stationName, startH, durationMin) {
  await press('Add failure');
  await press('Station');
  await press(stationName, 'radio');
  await typeText('Starts after', startH);
  await typeText('Duration', durationMin);
  await press('Save');
}

/** Returns the durations of each cycle's times. */
export function listDurations(study) {
  return study.cycles.map(cycle => cycle.times.map(time => time.durationMs));
}
