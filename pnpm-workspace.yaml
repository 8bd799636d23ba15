packages:
  - apps/*
  - packages/*
  - tools
  - e2e
onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
patchedDependencies:
  react-native-tcp-socket@6.4.3: patches/react-native-tcp-socket@6.4.3.patch
