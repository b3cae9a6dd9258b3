import { exportApp } from './exportApp';

// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

exportApp('android', ...(hasCompiler ? [] : ['--no-bytecode']));
