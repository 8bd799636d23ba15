// Metro drops no unused exports. These library files are bundled as empty modules, and the phone
// tests run without them too, so that an upgrade that starts to need one is noticed.
const UNUSED = [
  // 60 languages, a compiler and schema converters.
  /\/zod\/v4\/.*\b(?:locales\/index|compile|(?:de)?serialize|from-json-schema)\.c?js$/,
  // Ways to enter and leave. The toasts only fade.
  /\/react-native-reanimated\/.*\/defaultAnimations\/(?!Fade)[A-Z]/,
  /\/react-native-reanimated\/.*\/defaultTransitions\/(?!Linear)[A-Z]/,
  // The router's other navigators, and the views of its Android toolbar.
  /\/expo-router\/build\/layouts\/(?:Tabs\.js|experimental-stack\/)/,
  /\/@expo\/ui\/src\/jetpack-compose\/index\.ts$/,
  // With these, the preview's `Animated` would load React Native's own lists.
  /\/react-native-web\/.*\/Animated(?:Flat|Section)List\.js$/,
];

exports.isUnused = (file) => UNUSED.some((pattern) => pattern.test(file.replaceAll('\\', '/')));
