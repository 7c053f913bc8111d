import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { withBackupExclusion } from './withBackupExclusion';
import { withBlockedPermissions } from './withBlockedPermissions';
import { withPrivacyManifest } from './withPrivacyManifest';

const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withBackupExclusion, withBlockedPermissions, withPrivacyManifest]);

export default withPrivacy;
