import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoExecutable } from '../expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

interface PrebuiltProject {
  rootDirectory: string;
  /** `relativePath` starts in the generated android/ or ios/ directory. */
  resolvePath(relativePath: string): string;
  readText(relativePath: string): string;
}

/** Prebuild writes into the project, so it runs on a copy that is deleted on process exit. */
export function prebuildTemporaryCopy(platform: 'android' | 'ios'): PrebuiltProject {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'onehop-prebuild-'));
  process.on('exit', () => rmSync(rootDirectory, { recursive: true }));

  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(rootDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(rootDirectory, 'node_modules'),
  );
  runExpoExecutable('expo', ['prebuild', '--no-install', '--platform', platform], rootDirectory);

  const resolvePath = (relativePath: string): string =>
    path.join(rootDirectory, platform, relativePath);
  return {
    rootDirectory,
    resolvePath,
    readText: (relativePath) => readFileSync(resolvePath(relativePath), 'utf8'),
  };
}
