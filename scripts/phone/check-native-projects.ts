import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'index.ts', 'assets', 'plugins'];

const ANDROID_PERMISSIONS = ['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR'];

/** The development client's build phase removes the local network entry from a release build. */
const IOS_USAGE_DESCRIPTIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocalNetworkUsageDescription',
];

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();
}

function checkAndroidProject(directory: string): void {
  const manifest = readFileSync(path.join(directory, 'app/src/main/AndroidManifest.xml'), 'utf8');
  const permissions = listMatches(
    manifest,
    /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(permissions, ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /<receiver android:name="\.widget\.PayWidget"/);
  console.log(`android: widget present, cloud backup off, permissions ${permissions.join(', ')}`);
}

function checkIosProject(directory: string): void {
  const infoPlist = readFileSync(path.join(directory, 'GradeStep/Info.plist'), 'utf8');
  const entitlements = readFileSync(path.join(directory, 'GradeStep/GradeStep.entitlements'), 'utf8');
  const usageDescriptions = listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g);
  assert.deepEqual(usageDescriptions, IOS_USAGE_DESCRIPTIONS);
  assert.doesNotMatch(infoPlist, /NSSupportsLiveActivities/);
  assert.deepEqual(listMatches(entitlements, /<key>(.+)<\/key>/g), ['com.apple.security.application-groups']);
  assert.ok(
    existsSync(path.join(directory, 'ExpoWidgetsTarget/PayWidget.swift')),
    'The iOS project lacks PayWidget.swift',
  );
  console.log(`ios: widget present, no push entitlement, usage descriptions ${usageDescriptions.join(', ')}`);
}

/** Prebuilds a copy of the project, so that the developer's own ios/ and android/ are left alone. */
export function checkNativeProjects(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], outputDirectory);
  checkAndroidProject(path.join(outputDirectory, 'android'));
  checkIosProject(path.join(outputDirectory, 'ios'));
}
