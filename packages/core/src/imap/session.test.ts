import { composeMail } from '@mailsearch/testkit/compose-mail';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { TEST_LOGIN } from '@mailsearch/testkit/test-mailbox';
import { describe, expect, it } from 'vitest';
import { createImapSource } from './client';

function connect(options = {}, account = {}) {
  const server = createFakeImap(options);
  return { server, source: createImapSource({ ...server.account, ...account }, server.openSocket) };
}

const refuse = (verb, reply, untagged = '') => ({
  onCommand: (command) => (command.startsWith(verb) ? { reply, untagged } : undefined),
});

describe('logging in', () => {
  it.each(['plain', ' a"b\\c ', 'pässwörd 合言葉 🔑', '{5}'])(
    'takes %j byte for byte',
    async (password) => {
      const { server, source } = connect({ userName: '私', password });
      await Promise.all([source.testLogin(), source.testLogin()]);
      expect(source.isOpen()).toBe(true);
      await source.logout();
      expect(server.commands).toEqual(['LOGIN', 'LOGOUT']);
      expect(source.isOpen()).toBe(false);
    },
  );

  it.each([
    ['NO [AUTHENTICATIONFAILED] Invalid credentials, try again later', 'authFailed'],
    ['NO LOGIN failed.', 'authFailed'],
    ['BAD Could not parse command', 'authFailed'],
    ['NO [ALERT] Application-specific password required', 'appPasswordNeeded'],
    ['NO [AUTHENTICATIONFAILED] Use an app password', 'appPasswordNeeded'],
    ['NO [ALERT] Too many simultaneous connections.', 'serverBusy'],
    ['NO [UNAVAILABLE] Backend down', 'serverBusy'],
    ['NO Temporary authentication failure', 'serverBusy'],
    ['NO [OVERQUOTA] Not today', 'overQuota'],
    ['NO [ALERT] Account exceeded command or bandwidth limits.', 'overQuota'],
    ['NO [PRIVACYREQUIRED] Use TLS', 'loginDisabled'],
  ])('reads %j as %s, and keeps the words', async (loginReply, code) => {
    const { source } = connect({ faults: { loginReply } });
    const serverText = loginReply.replace(/^\w+ /, '');
    await expect(source.testLogin()).rejects.toMatchObject({ code, serverText });
    expect(source.isOpen()).toBe(false);
  });

  it('reads an alert that comes before a bare refusal', async () => {
    const faults = refuse('LOGIN', 'NO Failed', '* NO [ALERT] App password needed\r\n');
    await expect(connect({ faults }).source.testLogin()).rejects.toMatchObject({
      code: 'appPasswordNeeded',
      serverText: 'Failed [ALERT] App password needed',
    });
  });

  it('tries a refused password only once', async () => {
    const { server, source } = connect({}, { password: 'wrong' });
    await expect(source.testLogin()).rejects.toThrow('authFailed');
    await expect(source.examine('INBOX')).rejects.toThrow('authFailed');
    await source.logout();
    expect(server.commands).toEqual(['LOGIN']);
  });

  it('keeps an echoed password out of the error', async () => {
    const faults = { onCommand: (command) => ({ reply: `BAD What is ${command}?` }) };
    const error = await connect({ faults })
      .source.testLogin()
      .catch((error) => error);
    expect(error.serverText).toBe('What is LOGIN "owner@example.com" "•••"?');
    expect(JSON.stringify([error, error.stack])).not.toContain(TEST_LOGIN.password);
  });

  it.each([
    ['* BYE Go away', 'serverBusy'],
    ['* BYE [OVERQUOTA] Tomorrow', 'overQuota'],
    ['* OK [CAPABILITY IMAP4rev1 STARTTLS LOGINDISABLED] Hello', 'loginDisabled'],
    ['220 mail.example.com ESMTP', 'notImap'],
    ['+OK POP3 ready', 'notImap'],
    ['*** Welcome ***', 'notImap'],
    ['* 3 EXISTS', 'notImap'],
  ])('sends no password after the greeting %j', async (greeting, code) => {
    const { server, source } = connect({ faults: { greeting } });
    await expect(source.testLogin()).rejects.toMatchObject({ code });
    expect(server.commands).toEqual([]);
  });

  it('sends no password after PREAUTH, and goes on', async () => {
    const { server, source } = connect({ faults: { greeting: '* PREAUTH Welcome' } });
    await source.examine('INBOX');
    expect(server.commands).toEqual(['EXAMINE "INBOX"']);
  });

  it('does not connect when the password has a line break', async () => {
    const { server, source } = connect({}, { password: 'x\r\nA2 DELETE INBOX' });
    await expect(source.testLogin()).rejects.toThrow('authFailed');
    expect(server.commands).toEqual([]);
  });
});

describe('opening a folder', () => {
  it('reports its state, and sends nothing more when nothing is new', async () => {
    const { server, source } = connect({ folders: { 請求書: [composeMail({})] } });
    expect(await source.examine('請求書')).toEqual({ uidValidity: 1, uidNext: 2, messageCount: 1 });
    expect(await source.listUids('請求書', 1)).toEqual([]);
    expect(await source.outline([])).toEqual(new Map());
    expect(await source.fetch([])).toEqual(new Map());
    await source.logout();
    expect(server.commands).toEqual(['LOGIN', 'EXAMINE "&istsQmb4-"', 'LOGOUT']);
  });

  it.each([
    ["NO Mailbox doesn't exist: Temporary", 'folderMissing'],
    ['NO EXAMINE failed', 'folderMissing'],
    ['NO [UNAVAILABLE] Moving', 'serverBusy'],
    ['NO [THROTTLED] Slow down', 'overQuota'],
    ['NO EXAMINE Unsafe Login. Please contact support', 'loginDisabled'],
    ['OK But with no UIDVALIDITY', 'badResponse'],
  ])('reads %j as %s, and stays logged in', async (reply, code) => {
    const { source } = connect({ faults: refuse('EXAMINE', reply) });
    await expect(source.examine('Temporary')).rejects.toMatchObject({ code });
    expect(source.isOpen()).toBe(true);
  });

  it('reads nothing from the last folder after another failed to open', async () => {
    const { source } = connect({ folders: { INBOX: [composeMail({})] } });
    await source.examine('INBOX');
    await expect(source.examine('Gone')).rejects.toThrow('folderMissing');
    await expect(source.outline([1])).rejects.toThrow('folderMissing');
  });

  it('ends the session when UIDVALIDITY changes under it', async () => {
    const faults = refuse('UID FETCH', 'OK Done', '* OK [UIDVALIDITY 2] Reset\r\n');
    const { source } = connect({ faults });
    await source.examine('INBOX');
    await expect(source.outline([1])).rejects.toThrow('dropped');
  });
});

describe('ending', () => {
  it.each([
    ['* BYE Shutting down', 'dropped'],
    ['* BYE [UNAVAILABLE] Maintenance', 'serverBusy'],
    ['* BYE [OVERQUOTA] Enough', 'overQuota'],
    ['A99 OK Not yours', 'badResponse'],
  ])('reads %j during a fetch as %s', async (line, code) => {
    const { source } = connect({ faults: refuse('UID FETCH', 'OK Done', `${line}\r\n`) });
    await source.examine('INBOX');
    await expect(source.outline([1])).rejects.toMatchObject({ code });
    expect(source.isOpen()).toBe(false);
    await source.logout();
  });

  it('cancels waiting and later calls on abort', async () => {
    const { server, source } = connect();
    await source.examine('INBOX');
    server.faults.onCommand = () => {
      source.abort();
      return 'stall';
    };
    const calls = [source.outline([1]), source.examine('INBOX'), source.testLogin()];
    const results = await Promise.allSettled(calls);
    expect(results.map(({ reason }) => reason.code)).toEqual(Array(3).fill('cancelled'));
  });

  it('does not connect only to log out', async () => {
    const { server, source } = connect();
    await source.logout();
    await expect(source.testLogin()).rejects.toThrow('cancelled');
    expect(server.commands).toEqual([]);
  });
});
