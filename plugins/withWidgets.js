const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

const withWidgetExtension = require('./withWidgetExtension');

/** `name` must match the argument of `createWidget`. The texts are keys in Localizable.xcstrings. */
const WIDGET = {
  name: 'NextTaskWidget',
  displayName: 'Next task',
  description: 'See the one thing to do next.',
  ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
};

/** expo-widgets always declares push notifications and Live Activities. The app uses neither. */
function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

/** Adds the iOS widget extension. The Android widget is autolinked from modules/android-widget. */
module.exports = function withWidgets(config) {
  const { bundleIdentifier } = config.ios;
  // Mods run in reverse order of registration, so the first two edit the output of expo-widgets.
  return withPlugins(config, [
    withoutUnusedCapabilities,
    [withWidgetExtension, { widgetName: WIDGET.name }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${bundleIdentifier}.widget`,
        groupIdentifier: `group.${bundleIdentifier}`,
        widgets: [WIDGET],
      },
    ],
  ]);
};
