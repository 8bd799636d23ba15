import type { Database, SqlValue } from '@mailsearch/core';

type Request =
  | { method: 'open' | 'erase' | 'close' }
  | { method: 'exec'; sql: string }
  | { method: 'query'; sql: string; params: readonly SqlValue[] };

type Reply = { rows?: unknown[] } | { error: { name: string; message: string } };

/** Served by the preview, from tools/preview/database-worker.js. */
const WORKER_URL = '/sqlite/database-worker.js';

declare global {
  interface Window {
    /** Started by public/index.html. */
    earlyDatabaseWorker?: Worker;
  }
}

/** Rejects with an error named `DatabaseInUseError` while another tab has the database. */
export async function openDatabase(): Promise<Database> {
  const worker = window.earlyDatabaseWorker ?? new Worker(WORKER_URL, { type: 'module' });
  delete window.earlyDatabaseWorker;
  // The worker answers in the order that it was asked.
  const waiting: ((reply: Reply) => void)[] = [];
  worker.onmessage = (event: MessageEvent<Reply>) => waiting.shift()?.(event.data);
  worker.onerror = () => {
    const error = { name: 'Error', message: 'The database worker failed' };
    for (const settle of waiting.splice(0)) settle({ error });
  };

  async function call<Row>(request: Request): Promise<Row[]> {
    const reply = await new Promise<Reply>((settle) => {
      waiting.push(settle);
      worker.postMessage(request);
    });
    if ('error' in reply) throw Object.assign(new Error(), reply.error);
    return reply.rows as Row[];
  }

  try {
    await call({ method: 'open' });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    query: (sql, params = []) => call({ method: 'query', sql, params }),
    async exec(sql) {
      await call({ method: 'exec', sql });
    },
    async erase() {
      await call({ method: 'erase' });
    },
    async close() {
      await call({ method: 'close' });
      worker.terminate();
    },
  };
}
