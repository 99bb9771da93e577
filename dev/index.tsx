import { AppRegistry } from 'react-native';
import { App } from '../src/app/App';
import { createPreviewPlatform } from './createPreviewPlatform';
import { emulateNativeTouch } from './emulateNativeTouch';
import { loadFonts } from './loadFonts';

async function startPreview(): Promise<void> {
  const platform = createPreviewPlatform(await loadFonts());
  emulateNativeTouch();
  AppRegistry.registerComponent('Taktmark', () => App);
  AppRegistry.runApplication('Taktmark', {
    rootTag: document.getElementById('root'),
    initialProps: { platform },
  });
}

startPreview();
