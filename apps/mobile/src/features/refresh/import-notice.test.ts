import { expect, test } from 'vitest';
import { createTranslator } from '@/shared/translator';
import { importNotice } from './import-notice';

const OFFLINE = 'Offline, showing imported mail';
const failing = (code) => ({ problems: [{ code }] });

function noticeOf(report, circumstances = {}) {
  const quiet = { mailboxes: 1, saved: 0, skipped: 0, stopped: false, problems: [] };
  return importNotice(createTranslator('en').t, { ...quiet, ...report }, circumstances);
}

test.each([
  [{}, 'Up to date'],
  [{ saved: 3 }, '3 new messages'],
  [failing('timeout'), OFFLINE],
  [failing('authFailed'), 'Some mail could not be imported'],
  [{ mailboxes: 0, ...failing('storageFailed') }, 'Some mail could not be imported'],
  [{ skipped: 1 }, '1 message was skipped and will be tried again.'],
  [{ mailboxes: 0 }, 'Add a mailbox to import your mail.'],
])('%j: %s', (report, title) => expect(noticeOf(report).title).toBe(title));

test('new mail from one mailbox does not hide that another was unreachable', () => {
  expect(noticeOf({ saved: 1, ...failing('refused') })).toEqual({
    tone: 'warning',
    title: '1 new message',
    description: OFFLINE,
  });
});

test('a full disk says how many were saved', () => {
  expect(noticeOf({ saved: 1200, ...failing('storageFull') }).description).toBe(
    '1,200 messages were saved.',
  );
});

test('a stop is only reported when the owner pressed Stop', () => {
  expect(noticeOf({ saved: 9, stopped: true })).toBeNull();
  expect(noticeOf({ saved: 9, stopped: true }, { stoppedByOwner: true }).title).toMatch('stopped');
});
