const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const serveStatic = require('serve-static');
const releaseConfig = require('../metro.config');

// The browser fakes load WebAssembly, workers and language data from these packages.
const SERVED_PACKAGE_URL =
  /^\/(@sqlite\.org\/sqlite-wasm|@tesseract\.js-data\/eng|tesseract\.js(-core)?)\//;
const servePackageFile = serveStatic(
  path.resolve(__dirname, '../node_modules'),
);

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions =
  releaseConfig.transformer.getTransformOptions;
// Each file that a browser test writes would otherwise trigger a refresh.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/]/);

config.server.enhanceMiddleware =
  metroMiddleware => (request, response, next) => {
    const middleware = SERVED_PACKAGE_URL.test(request.url)
      ? servePackageFile
      : metroMiddleware;
    middleware(request, response, next);
  };

module.exports = config;
