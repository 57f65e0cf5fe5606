const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Cargo's build output is large and changes while Metro watches the project.
    blockList: [/[/\\]server[/\\]target[/\\].*/],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
