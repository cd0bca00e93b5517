const { expo: rootConfig } = require('../app.json');

// Asset paths in app.json are relative to the repository root, and this project is one level down.
function resolveAssetPath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(rootConfig), resolveAssetPath),
  platforms: ['android', 'ios', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
