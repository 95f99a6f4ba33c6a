const fs = require('node:fs/promises');
const path = require('node:path');

const {
  CodeGenerator,
  withDangerousMod,
  withPlugins,
  withProjectBuildGradle,
} = require('expo/config-plugins');

/** A 96 px image, which is 24 dp at xxxhdpi. */
const ICON_SOURCE_PATH = 'assets/images/notification-icon.png';
/** Must equal `SMALL_ICON_NAME` in src/services/notifications/notifeeNotifier.ts. */
const SMALL_ICON_NAME = 'notification_icon';

function withSmallIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      await writeResource(
        path.join(resourceDirectory, `drawable-xxxhdpi/${SMALL_ICON_NAME}.png`),
        await fs.readFile(path.join(projectRoot, ICON_SOURCE_PATH)),
      );
      // Only JavaScript refers to the icon, so resource shrinking would otherwise remove it.
      await writeResource(
        path.join(resourceDirectory, `raw/${SMALL_ICON_NAME}_keep.xml`),
        `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${SMALL_ICON_NAME}" />\n`,
      );
      return modConfig;
    },
  ]);
}

async function writeResource(filePath, contents) {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, contents);
}

/** `app.notifee:core` is in no public repository: it ships inside the npm package. */
function withMavenRepository(config) {
  return withProjectBuildGradle(config, (modConfig) => {
    const packageDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));
    const relativePackagePath = path
      .relative(modConfig.modRequest.platformProjectRoot, packageDirectory)
      .replaceAll(path.sep, '/');
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'notifee-repository',
      src: modConfig.modResults.contents,
      newSrc: buildRepositoryBlock(`$rootDir/${relativePackagePath}/android/libs`),
      anchor: /^allprojects \{/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

function buildRepositoryBlock(repositoryPath) {
  return `  repositories {
    exclusiveContent {
      forRepository { maven { url = uri("${repositoryPath}") } }
      filter { includeGroup 'app.notifee' }
    }
  }`;
}

/** Android setup for @notifee/react-native, which has no config plugin of its own. */
module.exports = function withNotifee(config) {
  return withPlugins(config, [withSmallIcon, withMavenRepository]);
};
