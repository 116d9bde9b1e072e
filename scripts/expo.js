#!/usr/bin/env node
// Runs Expo's CLI with the settings that every command of this project needs, on any shell.
const { spawn } = require('node:child_process');

const SETTINGS = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // eslint-config-expo brings TypeScript along, and the CLI would write a tsconfig for it.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // With lazy bundles, the dev server answers 404 to every import() from outside dev/.
  EXPO_NO_METRO_LAZY: '1',
};

const cli = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...SETTINGS, ...process.env },
});

['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => cli.kill(signal)));
cli.on('exit', (code) => process.exit(code ?? 1));
