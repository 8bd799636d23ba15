import { openArchive, type Archive, type Ports } from '@mailsearch/core';
import { createMemorySecrets } from './memory-secrets';
import { openNodeDatabase } from './node-database';
import { createNodeSocketOpener } from './node-socket';
import { createScriptedAnswerer } from './scripted-answerer';

/** The core on Node's adapters: by default in memory, with no model and no HTTP. */
export function openTestArchive(ports: Partial<Ports> = {}): Promise<Archive> {
  return openArchive({
    database: ports.database ?? openNodeDatabase(),
    openSocket: createNodeSocketOpener(),
    secrets: createMemorySecrets(),
    answerer: createScriptedAnswerer({ unavailable: 'notSupported' }),
    fetch: () => Promise.reject(new Error('This archive was opened without HTTP')),
    now: () => new Date(),
    locale: 'en-US',
    ...ports,
  });
}
