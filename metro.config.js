const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// These directories hold many files that change often and that the app never imports.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  /[\\/](\.venv|\.data|\.hypothesis|\.\w+_cache|__pycache__|test-results)([\\/]|$)/,
];

module.exports = config;
