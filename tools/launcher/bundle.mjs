import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Makes bundled code behave as it would unbundled, as it does under Vitest. */
const asIfUnbundled = {
  name: 'as-if-unbundled',
  setup(build) {
    // Libraries stay where they are, next to their native code and data files.
    build.onResolve({ filter: /^[^./]/ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData?.resolving || path.startsWith('@mailsearch/')) return undefined;
      // Node would want an import attribute for JSON.
      if (path.endsWith('.json')) return undefined;
      const found = await build.resolve(path, {
        kind,
        resolveDir,
        pluginData: { resolving: true },
      });
      if (found.external || found.errors.length > 0) return found;
      return { path: pathToFileURL(found.path).href, external: true };
    });
    // Each source file keeps its own `import.meta.url`.
    build.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!source.includes('import.meta')) return undefined;
      const { code } = await build.esbuild.transform(source, {
        loader: 'ts',
        sourcefile: path,
        sourcemap: 'inline',
        define: { 'import.meta.url': JSON.stringify(pathToFileURL(path).href) },
      });
      return { contents: code };
    });
  },
};

/** Compiles a tool and the workspace sources it uses into one file, and returns its path. */
export async function bundleTool(name, entry) {
  // Imported late, as it may only just have been installed.
  const esbuild = await import('esbuild');
  const outfile = fileURLToPath(new URL(`../dist/${name}.mjs`, import.meta.url));
  const { outputFiles } = await esbuild.build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: 'inline',
    sourcesContent: false,
    write: false,
    plugins: [asIfUnbundled],
  });
  await esbuild.stop();

  // Renamed into place, so that a launcher beside this one never reads half a file.
  const draft = `${outfile}.${process.pid}`;
  await mkdir(dirname(outfile), { recursive: true });
  await writeFile(draft, outputFiles[0].contents);
  await rename(draft, outfile);
  return outfile;
}
