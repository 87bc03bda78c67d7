const { join, sep } = require('node:path');

const APP_FOLDERS = ['app', 'src'].map((folder) => join(__dirname, folder) + sep);

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      {
        // Libraries use no class names, so they keep React's own JSX runtime. This is a function
        // because Expo also loads the config without a file name, which a pattern would refuse.
        test: (file) => APP_FOLDERS.some((folder) => file?.startsWith(folder)),
        presets: [['babel-preset-expo', { jsxImportSource: '@/theme/jsx' }]],
      },
    ],
  };
};
