import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** The name that expo-widgets gives the extension's target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const FILE_NAME = 'PrivacyInfo.xcprivacy';

const MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      // The extension reads its timeline from the app group.
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
  ],
};

/** An extension is a separate bundle, so the app's privacy manifest does not cover it. */
export const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const project = modConfig.modResults;
    const targetUuid = project.findTargetKey(TARGET_NAME);
    if (!targetUuid)
      throw new Error(`Target ${TARGET_NAME} not found: list withPrivacy before withWidgets`);

    const { platformProjectRoot } = modConfig.modRequest;
    await writeFile(path.join(platformProjectRoot, TARGET_NAME, FILE_NAME), plist.build(MANIFEST));
    if (!project.buildPhase('Resources', targetUuid))
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: FILE_NAME,
      groupName: TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
    return modConfig;
  });
