/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser has its own console, and React's greeting on every load would bury the app's address.
config.server.forwardClientLogs = false;

module.exports = config;
