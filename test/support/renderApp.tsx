import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/app/App';
import { createDefaultSettings } from '../../src/domain/settings';
import { loadState } from '../../src/store/persistence/loadState';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { FakeStore } from '../fakes/FakeStore';
import { createLabelPattern } from './labelPattern';

/** In fake time. */
const JOB_TIMEOUT_MS = 600_000;

let platform;

export async function renderApp(
  data = undefined,
  appPlatform = createFakePlatform(data),
) {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  platform = appPlatform;
  render(<App platform={platform} />);
  await advanceTimers(0);
  return platform;
}

/** Drops everything that is not yet stored, as a killed process does, and launches again. */
export async function killAndRelaunch(downtimeMs = 0) {
  const store = new FakeStore(platform.store.rows);
  screen.unmount();
  platform.clock.wallMs += downtimeMs;
  platform.clock.monotonicMs = 500;
  return renderApp(undefined, { ...platform, store });
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setAppState(appState) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}

/** Returns what a relaunch would load once the debounce has passed. */
export async function readStoredState() {
  await advanceTimers(300);
  return (await loadState(platform.store, createDefaultSettings('en'))).state;
}

export async function readStoredStudy() {
  return Object.values((await readStoredState()).studies).at(-1);
}

export function getControl(label, role = 'button') {
  return screen.getByRole(role, { name: createLabelPattern(label) });
}

export function queryControl(label, role = 'button') {
  return screen.queryByRole(role, { name: createLabelPattern(label) });
}

export function findText(text) {
  return screen.findByText(text, {}, { timeout: JOB_TIMEOUT_MS });
}

/** Returns the text after the label of a figure, such as "30.00 s". */
export function getFigure(label) {
  const accessibleName = screen.getByLabelText(new RegExp(`^${label}: `)).props[
    'aria-label'
  ];
  return accessibleName.slice(label.length + 2).replace(/\s/g, ' ');
}

export function press(label, role = 'button') {
  return act(async () => {
    fireEvent.press(getControl(label, role));
  });
}

/** Presses a button that starts a job, and waits until its progress dialog has closed. */
export async function pressAndWait(label) {
  await press(label);
  await waitFor(
    () => expect(screen.queryAllByRole('progressbar').length).toBe(0),
    { timeout: JOB_TIMEOUT_MS },
  );
}

export function typeText(label, text) {
  const input = screen
    .getAllByLabelText(label)
    .find(element => element.type === 'TextInput');
  return act(async () => fireEvent.changeText(input, text));
}

export function fireTouchEvent(element, eventName, touchFields = {}) {
  const changedTouch = {
    identifier: 0,
    timestamp: platform.clock.monotonicMs,
    pageX: 200,
    pageY: 500,
    ...touchFields,
  };
  const nativeEvent = {
    ...changedTouch,
    touches: [changedTouch],
    changedTouches: [changedTouch],
  };
  return act(async () => fireEvent(element, eventName, { nativeEvent }));
}

/** Lets `afterMs` pass, and then taps a button that acts when the finger lands. */
export async function touch(label, afterMs = 1_000, role = 'button') {
  platform.clock.advance(afterMs);
  const button = getControl(label, role);
  await fireTouchEvent(button, 'responderGrant');
  await fireTouchEvent(button, 'responderRelease');
}
