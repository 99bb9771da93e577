const { spawn } = require('node:child_process');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { values } = parseArgs({
  options: { port: { type: 'string', default: '8081' } },
  strict: false,
});

console.log(`Browser preview: http://localhost:${values.port}/preview`);

const cliPath = path.join(
  path.dirname(require.resolve('react-native/package.json')),
  'cli.js',
);
const configPath = path.join(__dirname, 'metro.config.js');
const server = spawn(
  process.execPath,
  [cliPath, 'start', '--config', configPath, ...process.argv.slice(2)],
  { stdio: 'inherit' },
);

server.on('exit', exitCode => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => server.kill());
