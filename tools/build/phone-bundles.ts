import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expoExport } from './expo-export';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTES = 7_000_000;
/** The preview's adapters and the test kit, which holds the fake server and scripted answers. */
const NOT_FOR_PHONES =
  /packages\/testkit\/|phone-tests\/|sqlite-wasm|^(?!.*node_modules).*\.web\.tsx?$/;
/** The Hermes compiler has no Linux build for Arm. There the bundles stay JavaScript. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export interface PhoneBundle {
  file: string;
  bytes: number;
  /** The modules that went in, from the source map. */
  sources: string[];
}

export function findBundleFaults({ bytes, sources }: PhoneBundle): string[] {
  const faults = sources
    .filter((source) => NOT_FOR_PHONES.test(source))
    .map((source) => `holds preview or test code: ${source}`);
  if (!sources.some((source) => source.endsWith('src/services/open-ports.ts'))) {
    faults.push("lacks the phone's adapters");
  }
  if (bytes >= MAX_BYTES) faults.push(`is over ${MAX_BYTES.toLocaleString('en')} bytes`);
  return faults;
}

async function readBundle(folder: string): Promise<PhoneBundle> {
  const map = (await readdir(folder)).find((name) => name.endsWith('.map'));
  if (!map) throw new Error(`No bundle was written to ${folder}`);
  const file = join(folder, map.slice(0, -'.map'.length));
  const { sources } = JSON.parse(await readFile(join(folder, map), 'utf8')) as PhoneBundle;
  return { file, bytes: (await stat(file)).size, sources };
}

/** Makes the iOS and Android bundles, prints their sizes, and rejects if either is unfit. */
export async function buildPhoneBundles(outputDir: string): Promise<void> {
  await expoExport(outputDir, [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  for (const platform of PLATFORMS) {
    const bundle = await readBundle(join(outputDir, '_expo/static/js', platform));
    console.log(`${platform}: ${(bundle.bytes / 1e6).toFixed(2)} MB, ${bundle.file}`);
    const faults = findBundleFaults(bundle);
    if (faults.length > 0) throw new Error(`The ${platform} bundle ${faults.join(', and ')}`);
  }
}
