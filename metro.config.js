const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The Python virtual environment holds thousands of files that Metro must not crawl.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/[^\w/]/g, '\\$&')}`);
config.resolver.blockList = [config.resolver.blockList, serverPattern].flat();

module.exports = config;
