const { getDefaultConfig } = require('expo/metro-config');
const mobileConfig = require('../mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = mobileConfig.resolver.assetExts;

module.exports = config;
