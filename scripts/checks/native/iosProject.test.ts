import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { IOSConfig } from 'expo/config-plugins';

import { PROJECT_DIRECTORY } from '../expoCli';
import { prebuildTemporaryCopy } from './prebuild';
import { version } from '../../../package.json';

const APP_TARGET = 'Onehop';
const WIDGET_TARGET = 'ExpoWidgetsTarget';

const project = prebuildTemporaryCopy('ios');

/** Returns the value of `key`, which is a string or an array of strings, as an array. */
function readPlistStrings(plistPath: string, key: string): string[] {
  const valuePattern = new RegExp(`<key>${key}</key>\\s*(<(array|string)>.*?</\\2>)`, 's');
  const valueXml = project.readText(plistPath).match(valuePattern)?.[1] ?? '';
  return [...(valueXml.match(/(?<=<string>)[^<]*/g) ?? [])];
}

function readBundleIdentifier(targetName: string): string | null {
  const { getBundleIdentifierFromPbxproj } = IOSConfig.BundleIdentifier;
  return getBundleIdentifierFromPbxproj(project.rootDirectory, { targetName });
}

function listBuildPhaseFiles(targetName: string, phaseName: 'Sources' | 'Resources'): string[] {
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.rootDirectory);
  const [, target] = IOSConfig.Target.findNativeTargetByName(xcodeProject, targetName);
  const phasesById = xcodeProject.hash.project.objects[`PBX${phaseName}BuildPhase`];
  return target.buildPhases
    .flatMap(({ value }: { value: string }) => phasesById[value]?.files ?? [])
    .map(({ comment }: { comment: string }) => comment.replace(/ in .+$/, ''))
    .sort();
}

describe('iOS app target', () => {
  const infoPlistPath = `${APP_TARGET}/Info.plist`;

  it('has the bundle id app.onehop', () => {
    assert.equal(readBundleIdentifier(APP_TARGET), 'app.onehop');
  });

  it('opens onehop:// links', () => {
    assert.ok(readPlistStrings(infoPlistPath, 'CFBundleURLSchemes').includes('onehop'));
  });

  it('lists the supported languages', () => {
    assert.deepEqual(readPlistStrings(infoPlistPath, 'CFBundleLocalizations'), ['en', 'es', 'de']);
  });

  it("follows the system's light or dark mode", () => {
    assert.deepEqual(readPlistStrings(infoPlistPath, 'UIUserInterfaceStyle'), ['Automatic']);
  });

  it('declares no permission prompt', () => {
    assert.doesNotMatch(project.readText(infoPlistPath), /UsageDescription/);
  });

  it('declares no Live Activities', () => {
    assert.doesNotMatch(project.readText(infoPlistPath), /NSSupportsLiveActivities/);
  });

  it('has no push notification entitlement', () => {
    const entitlements = project.readText(`${APP_TARGET}/${APP_TARGET}.entitlements`);

    assert.doesNotMatch(entitlements, /aps-environment/);
  });

  it('declares crash data in its privacy manifest', () => {
    assert.deepEqual(
      readPlistStrings(`${APP_TARGET}/PrivacyInfo.xcprivacy`, 'NSPrivacyCollectedDataType'),
      ['NSPrivacyCollectedDataTypeCrashData'],
    );
  });

  it("runs Sentry's source map upload", () => {
    assert.match(project.readText(`${APP_TARGET}.xcodeproj/project.pbxproj`), /sentry-xcode\.sh/);
  });
});

describe('iOS widget target', () => {
  it("has a bundle id under the app's", () => {
    assert.equal(readBundleIdentifier(WIDGET_TARGET), 'app.onehop.widget');
  });

  it('supports the small and medium sizes', () => {
    const widgetSource = project.readText(`${WIDGET_TARGET}/NextTaskWidget.swift`);

    assert.match(widgetSource, /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/);
  });

  it('uses the paged timeline provider', () => {
    const widgetSource = project.readText(`${WIDGET_TARGET}/NextTaskWidget.swift`);

    assert.match(widgetSource, /provider: PagedTimelineProvider\(/);
  });

  it('compiles the widget and its timeline provider', () => {
    assert.deepEqual(listBuildPhaseFiles(WIDGET_TARGET, 'Sources'), [
      'NextTaskWidget.swift',
      'PagedTimelineProvider.swift',
      'index.swift',
    ]);
  });

  it('bundles its translations, fonts and images', () => {
    assert.deepEqual(listBuildPhaseFiles(WIDGET_TARGET, 'Resources'), [
      'Localizable.xcstrings',
      'Nunito-Bold.ttf',
      'Nunito-ExtraBold.ttf',
      'WidgetImages.xcassets',
    ]);
  });

  it('registers its fonts', () => {
    assert.deepEqual(readPlistStrings(`${WIDGET_TARGET}/Info.plist`, 'UIAppFonts'), [
      'Nunito-Bold.ttf',
      'Nunito-ExtraBold.ttf',
    ]);
  });

  it('has an image set for each image in assets/widget', () => {
    const catalogEntries = readdirSync(
      project.resolvePath(`${WIDGET_TARGET}/WidgetImages.xcassets`),
    );
    const expectedImageSets = readdirSync(path.join(PROJECT_DIRECTORY, 'assets', 'widget')).map(
      (fileName) => fileName.replace('.png', '.imageset'),
    );

    assert.deepEqual(new Set(catalogEntries), new Set(['Contents.json', ...expectedImageSets]));
  });
});

describe('Each iOS target', () => {
  for (const targetName of [APP_TARGET, WIDGET_TARGET]) {
    it(`${targetName} is in the App Group that holds the widget's timeline`, () => {
      const entitlementsPath = `${targetName}/${targetName}.entitlements`;

      assert.deepEqual(
        readPlistStrings(entitlementsPath, 'com.apple.security.application-groups'),
        ['group.app.onehop'],
      );
    });

    it(`${targetName} has the version of package.json`, () => {
      const infoPlistPath = `${targetName}/Info.plist`;

      assert.deepEqual(readPlistStrings(infoPlistPath, 'CFBundleShortVersionString'), [version]);
    });
  }
});
