import { transformAsync } from '@babel/core';
import { build, transform, type Plugin } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP, ROOT } from '../build/paths';
import type { Call, Samples } from './read-samples';

const TOOLS = join(ROOT, 'tools');
const VM_FOLDERS: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};
const VM_FOLDER = VM_FOLDERS[`${process.platform}-${process.arch}`];

export const HAS_HERMES_VM = VM_FOLDER !== undefined;

/** A phone's globals: Expo's TextDecoder, React Native's timers and Blob, Hermes's TextEncoder. */
const PRELUDE = `
  import { TextDecoder } from ${JSON.stringify(join(APP, 'node_modules/expo/src/winter/TextDecoder.ts'))};
  globalThis.TextDecoder = TextDecoder;
  globalThis.performance = { now: Date.now };
  const clearKnownTimeout = clearTimeout;
  globalThis.clearTimeout = (timer) => timer === undefined || clearKnownTimeout(timer);
  globalThis.Blob = function () {
    throw new Error('Blobs cannot be made from bytes');
  };
  globalThis.TextEncoder = class {
    encode(text = '') {
      const whole = Array.from(text, (c) => (/^[\\ud800-\\udfff]$/.test(c) ? '\\ufffd' : c)).join('');
      return Uint8Array.from(unescape(encodeURIComponent(whole)), (c) => c.charCodeAt(0));
    }
  };
`;

/** This VM has no classes, async arrow functions or block scopes. */
async function lower(source: string): Promise<string> {
  const lowered = await transformAsync(source, {
    cwd: TOOLS,
    compact: false,
    sourceType: 'unambiguous',
    presets: [['@babel/preset-env', { modules: false }]],
  });
  return lowered?.code ?? '';
}

/** File by file, since Babel takes minutes over a whole bundle. */
const forOldHermes: Plugin = {
  name: 'for-old-hermes',
  setup(bundler) {
    // Of all that the core's entries name, only what is used goes in.
    bundler.onResolve({ filter: /^\./ }, ({ path, importer, resolveDir }) =>
      /core\/src\/(?:index|internals)\.ts$/.test(importer)
        ? { path: join(resolveDir, `${path}.ts`), sideEffects: false }
        : undefined,
    );
    bundler.onLoad({ filter: /\.[cm]?[jt]s$/ }, async ({ path }) => {
      const source = readFileSync(path, 'utf8');
      const code = path.endsWith('.ts') ? (await transform(source, { loader: 'ts' })).code : source;
      return { contents: await lower(code) };
    });
  },
};

async function bundle(source: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: await lower(source), resolveDir: join(TOOLS, 'phone') },
    bundle: true,
    write: false,
    platform: 'neutral',
    target: 'es5',
    format: 'iife',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'module', 'main'],
    // The forms and the HTTP client are not run here.
    external: ['zod', 'axios'],
    plugins: [forOldHermes],
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Runs `readSamples` on the Hermes VM. A failure gives its stack. */
export async function readSamplesOnHermes(samples: Samples, calls: Call[]): Promise<unknown> {
  const program = await bundle(`
    import { readSamples, replaying } from './read-samples';
    readSamples(SAMPLES, replaying(CALLS)).then(JSON.stringify, (error) => JSON.stringify(error.stack)).then(print);
  `);
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  const script = join(folder, 'script.js');
  const input = `var SAMPLES = ${JSON.stringify(samples)}, CALLS = ${JSON.stringify(calls)};`;
  writeFileSync(script, [input, await bundle(PRELUDE), program].join('\n'));
  try {
    const vm = join(TOOLS, `node_modules/hermes-engine-cli/${VM_FOLDER}/hermes`);
    return JSON.parse(execFileSync(vm, ['-w', script], { encoding: 'utf8', maxBuffer: Infinity }));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
