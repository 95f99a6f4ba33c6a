import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { runExpoExecutable } from '../expoCli';

interface ApplePackage {
  packageName: string;
  pods: { podspecDir: string }[];
  modules: { class: string }[];
}

interface AndroidPackage {
  packageName: string;
  projects: { sourceDir: string; modules: { classifier: string }[] }[];
}

function resolveLinkedPackages<Package extends { packageName: string }>(
  platform: 'android' | 'apple',
): Map<string, Package> {
  const commandArguments = ['resolve', '--platform', platform, '--json'];
  const output = runExpoExecutable('expo-modules-autolinking', commandArguments);
  const linkedPackages: Package[] = JSON.parse(output).modules;
  return new Map(linkedPackages.map((linkedPackage) => [linkedPackage.packageName, linkedPackage]));
}

describe('iOS autolinking', () => {
  const linkedPackages = resolveLinkedPackages<ApplePackage>('apple');

  it('links store-billing to a Swift module class that exists', () => {
    const { pods, modules } = linkedPackages.get('store-billing') ?? assert.fail('Not linked');
    const className = modules[0]?.class;
    const source = readFileSync(`${pods[0]?.podspecDir}/${className}.swift`, 'utf8');

    assert.match(source, new RegExp(`public final class ${className}: Module`));
  });

  it('links expo-widgets', () => {
    assert.ok(linkedPackages.has('expo-widgets'));
  });
});

describe('Android autolinking', () => {
  const linkedPackages = resolveLinkedPackages<AndroidPackage>('android');

  for (const packageName of ['android-widget', 'store-billing']) {
    it(`links ${packageName} to a Kotlin module class that exists`, () => {
      const project = linkedPackages.get(packageName)?.projects[0] ?? assert.fail('Not linked');
      const classPath = project.modules[0]?.classifier.replaceAll('.', '/') ?? '';
      const source = readFileSync(`${project.sourceDir}/src/main/java/${classPath}.kt`, 'utf8');

      assert.match(source, new RegExp(`class ${path.basename(classPath)} : Module\\(\\)`));
    });
  }

  it('excludes expo-widgets', () => {
    assert.equal(linkedPackages.has('expo-widgets'), false);
  });
});
