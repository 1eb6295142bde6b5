const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The Python environment and development data hold no modules to watch.
    blockList: /[/\\](\.venv|\.local|test-results)[/\\]/,
  },
});
