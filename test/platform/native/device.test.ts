import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { trigger } from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';
import { nativeHaptics } from '../../../src/platform/native/nativeHaptics';
import { nativeKeepAwake } from '../../../src/platform/native/nativeKeepAwake';
import { nativeLocale } from '../../../src/platform/native/nativeLocale';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

test('haptics also work on a silenced Android phone', () => {
  nativeHaptics.playPulse('normal');

  expect(trigger).toHaveBeenCalledWith(
    'impactMedium',
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('keep-awake passes on %s', (isActive, expectedFunction) => {
  nativeKeepAwake.setActive(isActive);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test.each([
  [{ languageTag: 'de' }, 'de'],
  [undefined, 'en'],
])('the best language tag %j gives %s', (result, expected) => {
  findBestLanguageTag.mockReturnValueOnce(result);

  expect(nativeLocale.getPreferredLanguage()).toBe(expected);
});
