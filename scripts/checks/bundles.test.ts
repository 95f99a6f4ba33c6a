import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { PROJECT_DIRECTORY, runExpoExecutable } from './expoCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const PLATFORMS = ['android', 'ios'];

/** A source path starts at the project root, with a leading slash. */
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|test|(src|modules)\/(.+\/)?__tests__)\//;

const PRODUCTION_ADAPTER_PATHS = [
  '/src/services/billing/storeBilling.ts',
  '/src/services/errors/sentryErrorReporter.ts',
  '/src/services/notifications/notifeeNotifier.ts',
];

function exportBundles(): void {
  // The Hermes compiler has no Linux Arm build.
  const isLinuxArm = process.platform === 'linux' && process.arch === 'arm64';
  runExpoExecutable('expo', [
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(isLinuxArm ? ['--no-bytecode'] : []),
  ]);
}

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

function readSourcePaths(platform: string): string[] {
  const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
  return JSON.parse(readOutputFile(`${fileMetadata[platform].bundle}.map`)).sources;
}

describe('Production bundle', () => {
  before(exportBundles);

  for (const platform of PLATFORMS) {
    it(`for ${platform} holds nothing from dev/ or the tests`, () => {
      const unexpectedPaths = readSourcePaths(platform).filter((sourcePath) =>
        NON_PRODUCTION_SOURCE_PATTERN.test(sourcePath),
      );

      assert.deepEqual(unexpectedPaths, []);
    });

    it(`for ${platform} holds the production adapters`, () => {
      const sourcePaths = readSourcePaths(platform);
      const missingPaths = PRODUCTION_ADAPTER_PATHS.filter(
        (adapterPath) => !sourcePaths.includes(adapterPath),
      );

      assert.deepEqual(missingPaths, []);
    });
  }
});
