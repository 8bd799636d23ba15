packages:
  - apps/*
  - packages/*
  - tools
  - e2e
onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
