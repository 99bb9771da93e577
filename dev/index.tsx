import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../src/app/App';
import { createPreviewPlatform } from './createPreviewPlatform';
import { emulateNativeTouch } from './emulateNativeTouch';

const platform = createPreviewPlatform();

function PreviewRoot(): ReactElement {
  return <App platform={platform} />;
}

emulateNativeTouch();
AppRegistry.registerComponent('Taktmark', () => PreviewRoot);
AppRegistry.runApplication('Taktmark', {
  rootTag: document.getElementById('root'),
});
