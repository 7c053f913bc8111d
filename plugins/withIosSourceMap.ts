import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Makes an iOS release build write a source map, as Android's does by default. Without one, Hermes
 * embeds its debug information in the bytecode, which adds about a fifth to its size.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });

export default withIosSourceMap;
