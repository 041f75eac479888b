import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './check-bundles';
import { checkNativeProjects } from './check-native-projects';
import { PROJECT_DIRECTORY } from './run-expo';

const prebuildDirectory = mkdtempSync(path.join(tmpdir(), 'gradestep-prebuild-'));
try {
  checkNativeProjects(prebuildDirectory);
} finally {
  rmSync(prebuildDirectory, { recursive: true });
}
checkBundles(path.join(PROJECT_DIRECTORY, 'dist'));
