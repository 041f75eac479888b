import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|scripts|server)\//;

/** The Hermes compiler ships no Arm build for Linux. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the production entry for both platforms, and checks that no development code is in it. */
export function checkBundles(outputDirectory: string): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeArgs = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  runExpo(
    ['export', ...platformArgs, ...bytecodeArgs, '--source-maps', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );

  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    assert.ok(
      sources.includes('/src/register-app.tsx'),
      `The ${platform} source map lacks src/register-app.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
      `The ${platform} bundle has development code`,
    );
    console.log(
      `${platform}: ${path.extname(bundlePath)} bundle of ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, without development code`,
    );
  }
}
