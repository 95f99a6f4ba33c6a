import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

/** Runs an executable of the expo package without network access. Returns its standard output. */
export function runExpoExecutable(
  executableName: 'expo' | 'expo-modules-autolinking',
  commandArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  const executablePath = path.join(PROJECT_DIRECTORY, 'node_modules', '.bin', executableName);
  return execFileSync(executablePath, commandArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}
