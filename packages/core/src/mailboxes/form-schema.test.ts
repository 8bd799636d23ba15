import { describe, expect, it } from 'vitest';
import { loginNames, providerOf } from '../imap/providers';
import { mailboxFormSchema, mailboxFormValues } from './form-schema';
import { loginHint } from './login-hint';
import { formValuesFor } from './new-address';

const typed = {
  ...mailboxFormValues(),
  email: 'owner@example.com',
  password: 'secret',
  host: 'imap.example.com',
};
const clean = (changes) => mailboxFormSchema().parse({ ...typed, ...changes });
const errors = (values, edited?) =>
  Object.fromEntries(
    mailboxFormSchema(edited)
      .safeParse(values)
      .error?.issues.map((issue) => [issue.path[0], issue.message]) ?? [],
  );

describe('input as it is typed', () => {
  it.each([
    ' Owner@Example.COM ',
    'ｏｗｎｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ　',
    'owner @ example。com',
    '\u200bowner@example.com\n',
    'mailto:owner@example.com',
    'The Owner <owner@example.com>',
  ])('reads the address %j', (email) => {
    expect(clean({ email }).email).toBe('owner@example.com');
  });

  it.each([
    [' IMAP.Example.com. ', 'imap.example.com', 993],
    ['imaps://imap.example.com/', 'imap.example.com', 993],
    ['imap://imap.example.com:1993/INBOX', 'imap.example.com', 1993],
    ['ｍｙーｍａｉｌ．ｅｘａｍｐｌｅ．ｃｏｍ：９９４', 'my-mail.example.com', 994],
    ['127.0.0.1:1143', '127.0.0.1', 1143],
    ['[::1]:1143', '::1', 1143],
    ['::1', '::1', 993],
  ])('reads the host %j, with TLS still on', (text, host, port) => {
    expect(clean({ host: text })).toMatchObject({ host, port, tls: true });
  });

  it('reads a full-width port, and takes a blank one as the usual port', () => {
    expect(clean({ port: ' １４３ ' }).port).toBe(143);
    expect(clean({ port: '' }).port).toBe(993);
    expect(clean({ port: '', tls: false }).port).toBe(143);
  });

  it("drops the spaces of Gmail's password, also on a company domain", () => {
    const password = ' abcd efgh\u00a0ijkl　mnop ';
    expect(clean({ email: 'Owner@Gmail.com', password }).password).toBe('abcdefghijklmnop');
    expect(clean({ host: 'imap.gmail.com', password }).password).toBe('abcdefghijklmnop');
  });

  it.each(['icloud.com', 'yahoo.co.uk', 'aol.com'])('drops a space pasted at %s', (domain) => {
    const password = ' abcd-efgh-ijkl-mnop \n';
    expect(clean({ email: `owner@${domain}`, password }).password).toBe('abcd-efgh-ijkl-mnop');
  });

  it('keeps other passwords byte for byte, but for a pasted line end', () => {
    const password = ' "ｐａｓｓ\\ wörd" 合言葉 ';
    expect(clean({ password }).password).toBe(password);
    expect(clean({ password: `${password}\r\n` }).password).toBe(password);
  });

  it("keeps a user name's capitals, and takes a blank one as none", () => {
    expect(clean({ userName: ' ＣＯＲＰ\\Owner ' }).userName).toBe('CORP\\Owner');
    expect(clean({ userName: ' ' }).userName).toBeNull();
  });

  it('names each folder once, and changes only the spelling of INBOX', () => {
    const folders = [
      'inbox',
      ' ＩＮＢＯＸ',
      ' 仕事２０２５ ',
      'work',
      'Work',
      '',
      'か\u3099いしゃ',
    ];
    expect(clean({ folders }).folders).toEqual([
      'INBOX',
      '仕事２０２５',
      'work',
      'Work',
      'がいしゃ',
    ]);
  });
});

describe('errors', () => {
  it('names every empty field at once', () => {
    expect(errors({ ...mailboxFormValues(), folders: [] })).toEqual({
      email: 'emailRequired',
      password: 'passwordRequired',
      host: 'hostRequired',
      folders: 'folderRequired',
    });
  });

  it.each([
    ['email', 'owner', 'emailInvalid'],
    ['email', 'owner@example', 'emailInvalid'],
    ['email', 'a@b@example.com', 'emailInvalid'],
    ['email', 'Owner@Outlook.JP', 'oauthOnly'],
    ['email', 'owner@hotmail.co.jp', 'oauthOnly'],
    ['email', 'owner@live.com.au', 'oauthOnly'],
    ['email', 'owner@hotmail.fr', 'oauthOnly'],
    ['host', 'Outlook.Office365.com', 'oauthOnly'],
    ['email', 'owner＠１６３.com', 'idCommandNeeded'],
    ['email', `${'a'.repeat(300)}@example.com`, 'tooLong'],
    ['password', 'one\r\nA2 DELETE INBOX', 'controlCharacter'],
    ['userName', 'one\ntwo', 'controlCharacter'],
    ['host', 'owner@example.com', 'hostInvalid'],
    ['host', 'imap..example.com', 'hostInvalid'],
    ['host', 'imap.example.com:70000', 'portInvalid'],
    ['port', '0', 'portInvalid'],
    ['port', '65536', 'portInvalid'],
    ['port', '99e1', 'portInvalid'],
    ['folders', ['one\rtwo'], 'controlCharacter'],
    ['folders', Array.from({ length: 51 }, (_, n) => `F${n}`), 'tooManyFolders'],
  ])('refuses a bad %s (%#)', (field, value, code) => {
    expect(errors({ ...typed, [field]: value })).toEqual({ [field]: code });
  });

  it('takes a Gmail password of only spaces as missing', () => {
    expect(errors({ ...typed, email: 'owner@gmail.com', password: '  ' })).toEqual({
      password: 'passwordRequired',
    });
  });
});

describe('editing', () => {
  const mailbox = { ...clean({}), loginName: 'owner@example.com', uidValidityByFolder: {} };
  const values = mailboxFormValues(mailbox);

  it.each([{}, { folders: ['Work'] }, { userName: 'owner@example.com' }])(
    'lets the password stay blank for %j',
    (changes) => expect(errors({ ...values, ...changes }, mailbox)).toEqual({}),
  );

  it.each([
    { host: 'other.example.com' },
    { port: '994' },
    { tls: false },
    { userName: 'other' },
    { email: 'other@example.com' },
  ])('needs the password again for %j', (changes) => {
    expect(errors({ ...values, ...changes }, mailbox)).toEqual({ password: 'passwordNeededAgain' });
  });
});

describe('presets', () => {
  it.each([
    ['gmail.com', 'imap.gmail.com'],
    ['icloud.com', 'imap.mail.me.com'],
    ['me.com', 'imap.mail.me.com'],
    ['yahoo.co.jp', 'imap.mail.yahoo.co.jp'],
    ['yahoo.com', 'imap.mail.yahoo.com'],
    ['ymail.com', 'imap.mail.yahoo.com'],
    ['yahoo.co.uk', 'imap.mail.yahoo.com'],
    ['yahoo.com.au', 'imap.mail.yahoo.com'],
    ['yahoo.ca', 'imap.mail.yahoo.com'],
    ['verizon.net', 'imap.aol.com'],
    ['fastmail.fm', 'imap.fastmail.com'],
    ['btinternet.com', 'mail.btinternet.com'],
    ['i.softbank.jp', 'imap.softbank.jp'],
    ['docomo.ne.jp', 'imap.spmode.ne.jp'],
    ['ocn.ne.jp', 'imap.ocn.ne.jp'],
    ['blue.ocn.ne.jp', 'imap.ocn.ne.jp'],
    ['mua.biglobe.ne.jp', 'mail.biglobe.ne.jp'],
    ['notocn.ne.jp', undefined],
    ['ocn-ne.jp', undefined],
    ['yahoo.jp', undefined],
    ['yahoo.ne.jp', undefined],
    ['yahoo.example.com', undefined],
    ['example.com', undefined],
    ['notgmail.com', undefined],
    ['gmail.com.example.com', undefined],
  ])('gives %s the host %s', (domain, host) => {
    expect(providerOf(`owner@${domain}`)?.host).toBe(host);
  });

  it.each([
    ['owner@gmail.com', null, ['owner@gmail.com']],
    ['owner@icloud.com', null, ['owner', 'owner@icloud.com']],
    ['owner@yahoo.co.jp', null, ['owner']],
    ['owner@icloud.com', 'typed', ['typed']],
  ])('logs %s in with the user name %s as %j', (email, userName, names) => {
    expect(loginNames({ email, userName })).toEqual(names);
  });
});

describe('a new domain', () => {
  const edited = {
    ...clean({ email: 'kai@wrok.example', userName: 'kai', port: '1993', folders: ['Work'] }),
    loginName: 'kai',
  };
  const blank = (email, host = '') => ({ ...mailboxFormValues(), email, host });

  it.each([undefined, edited])('starts from its preset, or from nothing (%#)', (mailbox) => {
    expect(formValuesFor('Kai＠Gmail.com', mailbox)).toEqual(
      blank('Kai＠Gmail.com', 'imap.gmail.com'),
    );
    expect(formValuesFor('kai@other.example', mailbox)).toEqual(blank('kai@other.example'));
  });

  it("keeps a mailbox's server through a corrected typo, but only with its login", () => {
    const email = 'kai@work.example';
    expect(formValuesFor(email, edited)).toEqual({ ...mailboxFormValues(edited), email });
    const byAddress = { ...edited, userName: null, loginName: edited.email };
    expect(formValuesFor(email, byAddress)).toEqual(blank(email));
  });
});

it.each([
  [{ password: 'secret ' }, 'spaceInPassword'],
  [{}, 'userNameNeeded'],
  [{ userName: 'owner' }, 'userNameTooShort'],
  [{ email: 'owner@gmail.com', userName: 'owner' }, 'userNameTooShort'],
  [{ userName: 'other@example.com' }, 'userNameWrong'],
  [{ email: 'owner@icloud.com', userName: 'owner' }, 'appPassword'],
  [{ email: 'owner@yahoo.co.jp' }, 'imapSwitch'],
  [{ host: 'imap.gmail.com' }, 'appPassword'],
  [{ email: 'owner@docomo.ne.jp', userName: 'id' }, 'issuedLogin'],
  [{ email: 'owner@comcast.net' }, 'providerRules'],
])('explains a refused login with %j as %s', (changes, hint) => {
  expect(loginHint(clean(changes))).toBe(hint);
});
