// What `require('react-native')` gives a library in the preview. As on a phone, each part is loaded
// at its first use. react-native-web's own index loads them all.
const parts = require.context(
  // The package's real folder: a context does not follow links.
  '../../node_modules/.pnpm',
  true,
  /\/react-native-web\/dist\/exports\/\w+\/index\.js$/,
);

for (const file of parts.keys()) {
  const name = file.split('/').at(-2).replace('createElement', 'unstable_createElement');
  let part;
  Object.defineProperty(exports, name, {
    enumerable: true,
    get: () => (part ??= parts(file).default),
  });
}
