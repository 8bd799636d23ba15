import { expect, test } from 'vitest';
import { mailboxTroubles, outageOf, retryDelayMs } from './problems';

const troublesOf = (status, ...codes) =>
  mailboxTroubles([{ id: 'a', status, problems: codes.map((code) => ({ code, folder: null })) }]);

test('Edit Mailbox is only offered where editing helps', () => {
  expect(troublesOf('authFailed', 'authFailed')).toMatchObject([
    { isLockedOut: true, editable: true },
  ]);
  expect(troublesOf('error', 'folderMissing')).toMatchObject([
    { isLockedOut: false, editable: true },
  ]);
  expect(troublesOf('error', 'overQuota')).toMatchObject([{ editable: false }]);
});

const outage = (...codes) =>
  outageOf([
    { isSample: true, problems: [] },
    ...codes.map((code) => ({ problems: code ? [{ code, folder: null }] : [] })),
  ]);

test('an outage is total only when no mailbox was reached', () => {
  expect(outage('offline', 'timeout').isTotal).toBe(true);
  expect(outage('offline', null).isTotal).toBe(false);
  expect(outage('serverBusy')).toBeNull();
});

test('a server is tried less and less often, a missing network every few seconds', () => {
  expect([0, 2, 2000].map((tries) => retryDelayMs(outage('dropped'), tries))).toEqual([
    5000, 20_000, 300_000,
  ]);
  expect(retryDelayMs(outage('offline'), 50)).toBe(10_000);
});

test('a healthy mailbox, an outage and a full disk give no mailbox banner', () => {
  expect(troublesOf('error', 'offline')).toEqual([]);
  expect(troublesOf('idle')).toEqual([]);
  expect(troublesOf('error', 'storageFull')).toEqual([]);
});
