import { expect, test } from 'vitest';
import { createTranslator } from '@/shared/translator';
import { importNotice } from './import-notice';

const OFFLINE = 'Offline, showing imported mail';
const failing = (code) => ({ problems: [{ code, folder: null, email: 'a@example.com' }] });

function noticeOf(report, circumstances = {}) {
  const quiet = {
    mailboxes: 1,
    only: [],
    saved: 0,
    arrived: 0,
    waiting: 0,
    skipped: 0,
    reimported: [],
    stopped: false,
    isAsked: true,
    problems: [],
  };
  return importNotice(createTranslator('en').t, { ...quiet, ...report }, circumstances);
}

test.each([
  [{}, 'Up to date'],
  [{ only: ['a@example.com'] }, 'a@example.com is up to date'],
  [{ saved: 3, arrived: 3 }, '3 new messages'],
  [{ saved: 11 }, '11 messages imported'],
  [{ saved: 11, reimported: ['INBOX'] }, 'INBOX was re-imported, as the server renumbered it'],
  [{ mailboxes: 2, ...failing('timeout') }, 'Could not reach a@example.com'],
  [{ only: ['a@example.com'], ...failing('timeout') }, 'Could not reach a@example.com'],
  [{ waiting: 180 }, '180 messages are waiting to be imported.'],
  [failing('timeout'), OFFLINE],
  [failing('authFailed'), 'Some mail could not be imported'],
  [{ mailboxes: 0, ...failing('storageFailed') }, 'Some mail could not be imported'],
  [{ skipped: 1 }, '1 message was skipped and will be tried again.'],
  [{ mailboxes: 0 }, 'Add a mailbox to import your mail.'],
])('%j: %s', (report, title) => expect(noticeOf(report).title).toBe(title));

test('new mail from one mailbox does not hide that another was unreachable', () => {
  expect(noticeOf({ mailboxes: 2, saved: 1, arrived: 1, ...failing('refused') })).toEqual({
    tone: 'warning',
    title: '1 new message',
    description: 'Could not reach a@example.com',
  });
});

test('an import that nobody asked for only speaks when it brings mail', () => {
  expect(noticeOf({ isAsked: false })).toBeNull();
  expect(noticeOf({ isAsked: false, ...failing('offline') })).toBeNull();
  expect(noticeOf({ isAsked: false, saved: 1, arrived: 1 }).title).toBe('1 new message');
});

test('a cap that hides mail is no success', () => {
  expect(noticeOf({ saved: 10_000 }, { hidesOlderMail: true }).tone).toBe('warning');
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
