import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
