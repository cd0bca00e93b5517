const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The virtual environment holds thousands of files that Metro would otherwise crawl and watch.
const serverDirectory = path.join(__dirname, 'server').replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [config.resolver.blockList, new RegExp(`^${serverDirectory}`)].flat();

module.exports = config;
