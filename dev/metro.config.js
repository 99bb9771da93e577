const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../metro.config');

const fontDirectory = path.join(__dirname, '../assets/fonts');

const filesByUrl = new Map([
  ['/preview', path.join(__dirname, 'index.html')],
  [
    '/preview/fonts/Feather.ttf',
    require.resolve('@react-native-vector-icons/feather/fonts/Feather.ttf'),
  ],
  ...fs
    .readdirSync(fontDirectory)
    .map(name => [`/preview/fonts/${name}`, path.join(fontDirectory, name)]),
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(
    webContext,
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function addPreviewRoutes(metroMiddleware) {
  return (request, response, next) => {
    const filePath = filesByUrl.get(request.url.split('?')[0]);
    if (!filePath) {
      metroMiddleware(request, response, next);
      return;
    }
    response.setHeader(
      'Content-Type',
      filePath.endsWith('.html') ? 'text/html; charset=utf-8' : 'font/ttf',
    );
    fs.createReadStream(filePath).pipe(response);
  };
}

/** Serves the browser preview in addition to the phones' bundles. */
module.exports = mergeConfig(appConfig, {
  projectRoot: path.join(__dirname, '..'),
  resolver: { platforms: ['android', 'ios', 'web'], resolveRequest },
  server: { enhanceMiddleware: addPreviewRoutes },
});
