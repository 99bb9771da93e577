import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FontLoader } from '../types';

export const nativeFontLoader: FontLoader = {
  readFontBase64: postScriptName =>
    Platform.OS === 'android'
      ? readFileAssets(`fonts/${postScriptName}.ttf`, 'base64')
      : readFile(`${MainBundlePath}/${postScriptName}.ttf`, 'base64'),
};
