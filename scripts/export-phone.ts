import { runExpo } from './expo';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode =
  process.platform === 'linux' && process.arch !== 'x64'
    ? ['--no-bytecode']
    : [];

runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist/phone',
  ...bytecode,
]);
