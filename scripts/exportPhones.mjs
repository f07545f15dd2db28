// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { expoExport } from './build/expo.mjs';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

expoExport('apps/mobile/dist/phones', ['--platform', 'ios', '--platform', 'android', ...bytecode]);
