import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, it } from 'node:test';

import { darkColors, lightColors } from '@/theme/colors';

import { prebuildTemporaryCopy } from './prebuild';

const RESOURCE_DIRECTORY = 'app/src/main/res';

const project = prebuildTemporaryCopy('android');
const manifest = project.readText('app/src/main/AndroidManifest.xml');

function readResource(resourcePath: string): string {
  return project.readText(`${RESOURCE_DIRECTORY}/${resourcePath}`);
}

/** Returns the first capture group of each match. */
function findCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function readColor(directoryName: string, colorName: string): string | undefined {
  return readResource(`${directoryName}/colors.xml`).match(`name="${colorName}">(.+?)<`)?.[1];
}

describe('Android manifest', () => {
  it('requests only the permissions that the app uses', () => {
    assert.deepEqual(
      findCaptures(manifest, /<uses-permission android:name="([^"]+)"(?! tools:node)/g),
      [
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.VIBRATE',
        'com.android.vending.BILLING',
      ],
    );
  });

  for (const permission of ['FOREGROUND_SERVICE_DATA_SYNC', 'USE_FULL_SCREEN_INTENT']) {
    it(`removes ${permission}, which Play restricts, from the libraries' manifests`, () => {
      assert.match(manifest, new RegExp(`${permission}" tools:node="remove"`));
    });
  }

  it('disables backups', () => {
    assert.match(manifest, /android:allowBackup="false"/);
  });

  it('opens onehop:// links', () => {
    assert.match(manifest, /<data android:scheme="onehop"\/>/);
  });

  it('locks the orientation to portrait', () => {
    assert.match(manifest, /android:screenOrientation="portrait"/);
  });
});

describe('Android Gradle files', () => {
  it('set the application id', () => {
    assert.match(project.readText('app/build.gradle'), /applicationId 'app\.onehop'/);
  });

  it("apply Sentry's source map upload", () => {
    assert.match(project.readText('app/build.gradle'), /apply from: .+"sentry\.gradle"/);
  });

  it('resolve the group app.notifee from one repository only', () => {
    assert.match(
      project.readText('build.gradle'),
      /exclusiveContent.+includeGroup 'app\.notifee'/s,
    );
  });

  it('point to a directory that holds app.notifee:core', () => {
    const repositoryPath = project.readText('build.gradle').match(/uri\("\$rootDir\/(.+)"\)/)?.[1];

    assert.ok(existsSync(project.resolvePath(`${repositoryPath}/app/notifee/core`)));
  });
});

describe('Android resources', () => {
  it('list the supported languages', () => {
    const localeConfig = readResource('xml/locales_config.xml');

    assert.deepEqual(findCaptures(localeConfig, /android:name="(.+?)"/g), ['en', 'es', 'de']);
  });

  it('include a monochrome launcher icon', () => {
    assert.match(readResource('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
  });

  it('include the notification icon', () => {
    const iconPath = `${RESOURCE_DIRECTORY}/drawable-xxxhdpi/notification_icon.png`;

    assert.ok(existsSync(project.resolvePath(iconPath)));
  });

  it('exempt the notification icon from resource shrinking', () => {
    const keepRules = readResource('raw/notification_icon_keep.xml');

    assert.match(keepRules, /tools:keep="@drawable\/notification_icon"/);
  });

  for (const [directoryName, colorName, expectedColor] of [
    ['values', 'colorPrimary', lightColors.brand],
    ['values', 'iconBackground', lightColors.highlight],
    ['values', 'splashscreen_background', lightColors.canvas],
    ['values-night', 'splashscreen_background', darkColors.canvas],
  ] as const) {
    it(`match the theme for ${colorName} in ${directoryName}`, () => {
      assert.equal(readColor(directoryName, colorName), expectedColor);
    });
  }
});
