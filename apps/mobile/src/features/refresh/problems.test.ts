import { expect, test } from 'vitest';
import { mailboxTroubles } from './problems';

const troublesOf = (status, ...codes) =>
  mailboxTroubles([{ id: 'a', status, problems: codes.map((code) => ({ code })) }]);

test('Edit Mailbox is only offered where editing helps', () => {
  expect(troublesOf('authFailed', 'authFailed')).toMatchObject([
    { needsPassword: true, editable: true },
  ]);
  expect(troublesOf('error', 'folderMissing')).toMatchObject([
    { needsPassword: false, editable: true },
  ]);
  expect(troublesOf('error', 'overQuota')).toMatchObject([{ editable: false }]);
});

test('a healthy mailbox and a full disk give no mailbox banner', () => {
  expect(troublesOf('idle')).toEqual([]);
  expect(troublesOf('error', 'storageFull')).toEqual([]);
});
