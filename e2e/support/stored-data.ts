import type { Page } from '@playwright/test';

/** Runs SQL in the preview's own database worker, behind the app's back. */
export function runSql(page: Page, sql: string) {
  const worker = page.workers().at(-1)!;
  return worker.evaluate((statement) => {
    // A query replies before its handler returns, so no reply to the app is caught by mistake.
    const { postMessage } = self;
    let reply: { rows: Record<string, string | number>[]; error?: { message: string } };
    self.postMessage = (message) => void (reply = message);
    self.dispatchEvent(new MessageEvent('message', { data: { method: 'query', sql: statement } }));
    self.postMessage = postMessage;
    if (reply!.error) throw new Error(reply!.error.message);
    return reply!.rows;
  }, sql);
}
