packages:
  - apps/*
  - packages/*
  - tools
  - e2e
ignoredBuiltDependencies:
  - '@tree-sitter-grammars/tree-sitter-kotlin'
  - tree-sitter
  - tree-sitter-cli
  - tree-sitter-swift
onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
packageExtensions:
  # Its patch decodes charsets and base64 through this package.
  postal-mime:
    dependencies:
      '@exodus/bytes': ^1.16.0
patchedDependencies:
  '@exodus/bytes@1.16.0': patches/@exodus__bytes@1.16.0.patch
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
  postal-mime@4.3.1: patches/postal-mime@4.3.1.patch
  react-native-tcp-socket@6.4.3: patches/react-native-tcp-socket@6.4.3.patch
