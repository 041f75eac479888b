// Starts the table server, then Expo with the dev entry point. Arguments go to `expo start`.
import { spawn } from 'node:child_process';

import '../server';

const expoArgs = process.argv.slice(2);
// With expo-dev-client installed, Expo would otherwise choose the target by itself.
const targetArgs = expoArgs.includes('--dev-client') ? [] : ['--go'];

spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', ...targetArgs, ...expoArgs], {
  stdio: 'inherit',
}).on('exit', (exitCode) => process.exit(exitCode ?? 0));
