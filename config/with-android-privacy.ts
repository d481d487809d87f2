import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const EXTRACTION_RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const HIDE_RECENTS_STATEMENT =
  'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

const withApplicationAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:usesCleartextTraffic': 'false',
      'android:dataExtractionRules': `@xml/${EXTRACTION_RULES_NAME}`,
    });
    return modConfig;
  });

/** From Android 12, `allowBackup: false` does not stop a transfer to a new phone. */
const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${EXTRACTION_RULES_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return modConfig;
    },
  ]);

/** expo-image-picker needs this permission to open the camera, but only up to Android 9. */
const withLimitedStoragePermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, { 'android:maxSdkVersion': '28' });
      }
    }
    return modConfig;
  });

/** Android captures the app switcher's picture before JavaScript can cover the screen. */
const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const activity = modConfig.modResults;
    if (!activity.contents.includes(HIDE_RECENTS_STATEMENT)) {
      activity.contents = AndroidConfig.CodeMod.appendContentsInsideDeclarationBlock(
        activity.contents,
        'fun onCreate',
        `  ${HIDE_RECENTS_STATEMENT}\n  `,
      );
    }
    return modConfig;
  });

/** The Android settings for which Expo's configuration has no property. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    withApplicationAttributes,
    withExtractionRulesFile,
    withLimitedStoragePermission,
    withoutRecentsScreenshot,
  ]);

export default withAndroidPrivacy;
