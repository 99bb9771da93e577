// Builds the release bundles of both platforms and compiles them to Hermes bytecode.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_DIRECTORIES = [
  'dev',
  'test',
  'benchmark',
  'node_modules/react-native-web',
];

const projectRoot = path.join(__dirname, '..');

function getPackagePath(packageName, ...segments) {
  return path.join(
    path.dirname(require.resolve(`${packageName}/package.json`)),
    ...segments,
  );
}

function checkSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      source.startsWith(path.join(projectRoot, directory, path.sep)),
    ),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
}

function buildBundle(platform) {
  const outputDirectory = path.join(projectRoot, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      getPackagePath('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );
  checkSources(`${bundlePath}.map`);
  execFileSync(
    getPackagePath(
      'hermes-compiler',
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${fs.statSync(`${bundlePath}.hbc`).size} bytes of bytecode`,
  );
}

buildBundle('android');
buildBundle('ios');
