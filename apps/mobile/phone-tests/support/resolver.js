const { isUnused } = require('../../unused-code');

const WORKLETS = /node_modules[\\/]react-native-worklets[\\/]/;

/**
 * Worklets must load its non-native files under Jest. Its own resolver looks for its name anywhere
 * in a path, which under pnpm also catches expo-modules-core.
 */
module.exports = (request, options) => {
  const extensions = WORKLETS.test(options.basedir)
    ? options.extensions.filter((extension) => !extension.includes('native'))
    : options.extensions;
  const file = options.defaultResolver(request, { ...options, extensions });
  return isUnused(file) ? require.resolve('./empty') : file;
};
