import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { withBackupExclusion } from './withBackupExclusion';
import { withBlockedPermissions } from './withBlockedPermissions';
import { withPrivacyManifest } from './withPrivacyManifest';
import { withWidgetPrivacyManifest } from './withWidgetPrivacyManifest';

const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    withBackupExclusion,
    withBlockedPermissions,
    withPrivacyManifest,
    withWidgetPrivacyManifest,
  ]);

export default withPrivacy;
