const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/** The name of the Xcode target, group and directory that expo-widgets creates. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const ASSET_CATALOG_NAME = 'WidgetImages.xcassets';
const IMAGE_DIRECTORY = 'assets/widget';
const FONT_PATHS = ['assets/fonts/Nunito-Bold.ttf', 'assets/fonts/Nunito-ExtraBold.ttf'];
const RESOURCE_PATHS = [...FONT_PATHS, 'plugins/widget/Localizable.xcstrings'];
const PROVIDER_PATH = 'plugins/widget/PagedTimelineProvider.swift';

function writeCatalogContents(directory, contents) {
  fs.mkdirSync(directory, { recursive: true });
  const json = JSON.stringify({ ...contents, info: { author: 'expo', version: 1 } }, null, 2);
  fs.writeFileSync(path.join(directory, 'Contents.json'), json);
}

function writeAssetCatalog(imageDirectory, catalogDirectory) {
  writeCatalogContents(catalogDirectory, {});
  for (const filename of fs.readdirSync(imageDirectory).filter((name) => name.endsWith('.png'))) {
    const setDirectory = path.join(catalogDirectory, `${path.parse(filename).name}.imageset`);
    writeCatalogContents(setDirectory, { images: [{ filename, idiom: 'universal' }] });
    fs.copyFileSync(path.join(imageDirectory, filename), path.join(setDirectory, filename));
  }
}

function replaceInFile(filePath, searchText, replacement) {
  const text = fs.readFileSync(filePath, 'utf8');
  if (!text.includes(searchText)) throw new Error(`${filePath} does not contain "${searchText}"`);
  fs.writeFileSync(filePath, text.replace(searchText, replacement));
}

function declareFonts(infoPlistPath) {
  const items = FONT_PATHS.map((fontPath) => `<string>${path.basename(fontPath)}</string>`);
  const fontEntry = `<key>UIAppFonts</key>\n\t<array>${items.join('')}</array>`;
  replaceInFile(infoPlistPath, '<dict>', `<dict>\n\t${fontEntry}`);
}

function writeExtensionFiles({ projectRoot, platformProjectRoot }, widgetName) {
  const getTargetPath = (name) => path.join(platformProjectRoot, TARGET_NAME, name);
  for (const filePath of [...RESOURCE_PATHS, PROVIDER_PATH]) {
    fs.copyFileSync(path.join(projectRoot, filePath), getTargetPath(path.basename(filePath)));
  }
  writeAssetCatalog(path.join(projectRoot, IMAGE_DIRECTORY), getTargetPath(ASSET_CATALOG_NAME));
  replaceInFile(
    getTargetPath(`${widgetName}.swift`),
    'WidgetsTimelineProvider(name: name)',
    'PagedTimelineProvider(name: name)',
  );
  // Info.plist is the only file that expo-widgets keeps from an earlier prebuild.
  const infoPlistPath = getTargetPath('Info.plist');
  if (!fs.readFileSync(infoPlistPath, 'utf8').includes('UIAppFonts')) declareFonts(infoPlistPath);
}

function addFilesToTarget(project) {
  const { children } = project.pbxGroupByName(TARGET_NAME);
  if (children.some(({ comment }) => comment === ASSET_CATALOG_NAME)) return;

  const { addBuildSourceFileToGroup, addResourceFileToGroup } = IOSConfig.XcodeUtils;
  const targetUuid = project.findTargetKey(TARGET_NAME);
  const options = { project, targetUuid, groupName: TARGET_NAME };
  addBuildSourceFileToGroup({ ...options, filepath: path.basename(PROVIDER_PATH) });
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  for (const filePath of [...RESOURCE_PATHS, ASSET_CATALOG_NAME]) {
    addResourceFileToGroup({ ...options, filepath: path.basename(filePath), isBuildFile: true });
  }
  // The xcode package does not know this extension, and Xcode only copies a file of unknown type.
  for (const reference of Object.values(project.pbxFileReferenceSection())) {
    if (reference.path?.includes('.xcstrings')) reference.lastKnownFileType = 'text.json.xcstrings';
  }
}

/** Adds the images, fonts, gallery translations and timeline provider to the widget extension. */
module.exports = function withWidgetExtension(config, { widgetName }) {
  return withXcodeProject(config, (modConfig) => {
    writeExtensionFiles(modConfig.modRequest, widgetName);
    addFilesToTarget(modConfig.modResults);
    return modConfig;
  });
};
