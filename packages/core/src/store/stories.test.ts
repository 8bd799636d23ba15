import {
  mailContent,
  openMailIndex,
  type MailFields,
  type MailIndex,
} from '@mailsearch/testkit/mail-index';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { MailContent } from '../model';
import { deleteMailbox, ensureUnsyncedMailbox, LOCAL_MAILBOX_ID } from './mailboxes';
import { insertMessages, prepareMessages } from './messages';
import { deleteMessages } from './places';
import { PROMPTLY_COMPARED } from './stories/postponed';

const OWNER = 'me@home.example';
const LIST = { 'list-unsubscribe': '<https://list.example/u>' };

/** An invented mail, on a day of March 2027. */
function mail(id: string, day: number, fields: MailFields): MailContent {
  const receivedAt = new Date(2027, 2, day, 9).toISOString();
  return mailContent({ messageIdHeader: `<${id}>`, receivedAt, to: [OWNER], ...fields });
}

function note(
  id: string,
  day: number,
  from: string,
  subject: string,
  bodyText: string,
  more: MailFields = {},
): MailContent {
  return mail(id, day, { from, subject, bodyText, ...more });
}

async function add(index: MailIndex, mails: MailContent[], folder = 'INBOX'): Promise<void> {
  await index.add(
    mails.filter(({ from }) => from.address !== OWNER),
    folder,
  );
  await index.add(
    mails.filter(({ from }) => from.address === OWNER),
    'Sent',
  );
}

interface Linked {
  promotions: string[];
  stories: string[];
  changes: string[];
  struck: string[];
}

/** All that linking gives, by Message-ID, since serials depend on the order of storing. */
async function linked({ store }: MailIndex): Promise<Linked> {
  const id = (table: string): string => `trim(${table}.message_id_header, '<>')`;
  const list = async (sql: string): Promise<string[]> =>
    (await store.query<{ text: string }>(sql)).map(({ text }) => text).sort();
  return {
    promotions: await list(`SELECT ${id('mail')} AS text FROM mail WHERE promotion`),
    stories: await list(
      `SELECT group_concat(${id('mail')}, ' ' ORDER BY received_at) AS text FROM mail WHERE story GROUP BY story`,
    ),
    changes: await list(`SELECT ${id('mail')} || '>' || coalesce(${id('later')}, 'lost') AS text
      FROM mail LEFT JOIN mail AS later ON later.serial = mail.changed_by WHERE mail.changed_by`),
    struck:
      await list(`SELECT DISTINCT ${id('mail')} || ' ' || first_day || '>' || coalesce(${id('later')}, 'lost') AS text
      FROM fact JOIN mail USING (serial) LEFT JOIN mail AS later ON later.serial = fact.changed_by WHERE fact.changed_by`),
  };
}

async function link(mails: MailContent[]): Promise<Linked> {
  const index = await openMailIndex('en-GB');
  await add(index, mails);
  return linked(index);
}

const SHOP = 'orders@shop.example';
const CLINIC = 'reception@clinic.example';
const ANN = 'ann@post.example';
const MAGAZINE = 'hello@magazine.example';
const invitation = (sequence: number, starts: string[], more = {}): MailFields => ({
  invitation: {
    uid: 'lessons',
    sequence,
    cancelled: false,
    starts,
    when: { start: 0, end: 4 },
    ...more,
  },
});

const HOUSEHOLD = [
  note('order', 1, SHOP, 'Thanks for your order', 'Order number: A-583920\nArriving 19 March'),
  note(
    'shipped',
    2,
    SHOP,
    'Shipped',
    'Order A-583920\nTracking number: 7741002938841\nArriving 19 March',
  ),
  note(
    'late',
    3,
    'info@carrier.example',
    'Parcel delayed',
    'Tracking number 7741002938841 will now arrive on 22 March.',
  ),
  note('lamp', 4, SHOP, 'Thanks for your order', 'Order number: B-104477\nArriving 19 March'),
  note('visit', 5, CLINIC, 'Booked', 'Your check-up is on 24 March at 10:00.'),
  note('moved', 6, CLINIC, 'A change', 'Your check-up has been moved to 26 March at 10:00.'),
  note('off', 7, CLINIC, 'Sorry', 'Your check-up on 26 March is cancelled.'),
  note('party', 8, ANN, 'Party', 'Saturday 27 March at 7pm, at ours.'),
  note('yes', 9, OWNER, 'Re: Party', 'See you on 27 March.', { to: [ANN], inReplyTo: '<party>' }),
  note('sunday', 10, ANN, 'Re: Party', 'Change of plan, it is now on 28 March.', {
    inReplyTo: '<yes>',
    references: ['<party>', '<yes>'],
  }),
  note('sale', 11, MAGAZINE, 'Spring sale', '30% off. Shop now.', { bulkHeaders: LIST }),
  note('tips', 12, MAGAZINE, 'Sleeping well', 'What our readers do.', { bulkHeaders: LIST }),
  note(
    'lessons',
    13,
    'kay@music.example',
    'Piano',
    'When',
    invitation(0, ['2027-03-23T16:00', '2027-03-30T16:00']),
  ),
  note(
    'skip',
    14,
    'kay@music.example',
    'Piano',
    'When',
    invitation(0, ['2027-03-30T16:00'], { cancelled: true, occurrence: '2027-03-30T16:00' }),
  ),
];

describe('linking', () => {
  it('gives a household its promotions, stories and changes', async () => {
    expect(await link(HOUSEHOLD)).toEqual({
      promotions: ['sale', 'tips'],
      stories: ['lessons skip', 'order shipped late', 'party yes sunday', 'visit moved off'],
      changes: [
        'lessons>skip',
        'moved>off',
        'order>late',
        'party>sunday',
        'shipped>late',
        'visit>moved',
        'yes>sunday',
      ],
      struck: [
        'lessons 2027-03-30>skip',
        'moved 2027-03-26>off',
        'order 2027-03-19>late',
        'party 2027-03-27>sunday',
        'shipped 2027-03-19>late',
        'visit 2027-03-24>moved',
        'yes 2027-03-27>sunday',
      ],
    });
  });

  it('gives the same in any order and any batches, and after a deletion as if that mail had never come', async () => {
    const shuffled = fc.shuffledSubarray(HOUSEHOLD, { minLength: HOUSEHOLD.length });
    const deletable = fc.subarray(
      HOUSEHOLD.filter(({ from }) => from.address !== OWNER),
      { maxLength: 4 },
    );
    const whole = await link(HOUSEHOLD);
    await fc.assert(
      fc.asyncProperty(
        shuffled,
        fc.integer({ min: 1, max: 5 }),
        deletable,
        async (order, size, gone) => {
          const index = await openMailIndex('en-GB');
          for (let start = 0; start < order.length; start += size) {
            const batch = order.slice(start, start + size);
            await add(
              index,
              batch.filter((each) => !gone.includes(each)),
            );
            await add(
              index,
              batch.filter((each) => gone.includes(each)),
              'Old',
            );
          }
          expect(await linked(index)).toEqual(whole);

          await index.store.transaction((sql) =>
            deleteMessages(sql, { mailboxId: LOCAL_MAILBOX_ID, folder: 'Old' }),
          );
          await index.store.upkeep.finish();
          expect(await linked(index)).toEqual(
            await link(HOUSEHOLD.filter((each) => !gone.includes(each))),
          );
        },
      ),
      { seed: 14, numRuns: 20 },
    );
  });

  it('gives the same across two mailboxes, newest first, and keeps what is left when one is deleted', async () => {
    const whole = await link(HOUSEHOLD);
    const received = HOUSEHOLD.filter(({ from }) => from.address !== OWNER);
    await fc.assert(
      fc.asyncProperty(fc.subarray(received), fc.subarray(received), async (moved, copied) => {
        const index = await openMailIndex('en-GB');
        const { store } = index;
        await ensureUnsyncedMailbox(store, 'sample');
        const kept = HOUSEHOLD.filter((each) => !moved.includes(each));
        for (const [uid, content] of [...HOUSEHOLD].reverse().entries()) {
          if (moved.includes(content) || copied.includes(content)) {
            const place = { mailboxId: 'sample', folder: 'INBOX', uid: uid + 1 };
            const prepared = await prepareMessages(store, [{ place, content }]);
            await store.transaction((sql) => insertMessages(sql, prepared));
          }
          if (kept.includes(content)) await add(index, [content]);
        }
        expect(await linked(index)).toEqual(whole);

        await store.transaction((sql) => deleteMailbox(sql, 'sample'));
        await store.upkeep.finish();
        expect(await linked(index)).toEqual(await link(kept));
      }),
      { seed: 14, numRuns: 10 },
    );
  });

  it('gives the same when mail is derived again', async () => {
    const index = await openMailIndex('en-GB');
    await add(index, HOUSEHOLD);
    const before = await linked(index);
    for (const remainder of [0, 1, 2]) {
      await index.store.exec(
        `UPDATE mail SET stories_version = 0 WHERE serial % 3 = ${remainder}; UPDATE upkeep SET versions = ''`,
      );
      await index.store.upkeep.finish();
      expect(await index.store.query('SELECT 1 FROM mail WHERE stories_version = 0')).toEqual([]);
      expect(await linked(index)).toEqual(before);
    }
  });

  it('gives the same after upkeep when the mail is too old to be compared at once', async () => {
    const index = await openMailIndex('en-GB');
    const { store } = index;
    const asOld = async (work: () => Promise<unknown>): Promise<unknown> => {
      await store.exec(`
        WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT ${PROMPTLY_COMPARED})
        INSERT INTO mail (serial, fingerprint, sender_name, sender_address, subject, received_at,
          attachment_names, is_sample, fact_kinds)
        SELECT -i, 0, '', '', '', 4000000000000, '[]', 0, 0 FROM n`);
      await work();
      await store.upkeep.finish();
      await store.exec('DELETE FROM mail WHERE serial < 0');
      return linked(index);
    };
    const isKept = (_mail: MailContent, at: number): boolean => at % 3 > 0;
    const whole = await link(HOUSEHOLD);

    const imported = await asOld(async () => {
      for (const [at, mail] of [...HOUSEHOLD.entries()].reverse())
        await add(index, [mail], isKept(mail, at) ? undefined : 'Old');
      expect(await store.query('SELECT * FROM change')).toEqual([]);
    });
    expect(imported).toEqual(whole);
    const outdate = 'UPDATE mail SET stories_version = 0';
    expect(await asOld(() => store.exec(outdate))).toEqual(whole);
    const old = { mailboxId: LOCAL_MAILBOX_ID, folder: 'Old' };
    expect(await asOld(() => store.transaction((sql) => deleteMessages(sql, old)))).toEqual(
      await link(HOUSEHOLD.filter((mail, at) => isKept(mail, at) || mail.from.address === OWNER)),
    );
  });

  it('keeps no address or key of deleted mail', async () => {
    const index = await openMailIndex('en-GB');
    await add(index, HOUSEHOLD);
    await index.store.transaction((sql) => deleteMessages(sql, { mailboxId: LOCAL_MAILBOX_ID }));
    await index.store.upkeep.finish();
    for (const table of ['link', 'story_key', 'change', 'sender_history']) {
      expect(await index.store.query(`SELECT * FROM ${table}`)).toEqual([]);
    }
  });

  it('reads a bounded part of a long run for each new mail', async () => {
    const index = await openMailIndex('en-GB');
    const alert = (at: number): MailContent =>
      mailContent({
        from: 'alerts@rail.example',
        subject: `Train ${at} delayed`,
        bodyText: 'Your train tomorrow at 9:00 is delayed.',
        receivedAt: new Date(Date.UTC(2027, 0, 1) - at * 600_000).toISOString(),
      });
    await index.add(Array.from({ length: 300 }, (_, at) => alert(at)));
    const written = async (): Promise<number> =>
      (await index.store.query<{ rows: number }>('SELECT total_changes() AS rows'))[0]!.rows;
    const before = await written();
    await index.add([alert(300)]);
    expect((await written()) - before).toBeLessThan(150);
    expect(await index.store.query('SELECT DISTINCT story FROM mail')).toHaveLength(1);
  });
});

describe('stories', () => {
  const BANK = 'noreply@bank.example';

  it('join a run of like notices, but not all mail that names the account', async () => {
    const { stories } = await link([
      note(
        'jan',
        1,
        BANK,
        'Your January statement',
        'Account number 55200178. Reference: ST-100231',
      ),
      note(
        'feb',
        2,
        BANK,
        'Your February statement',
        'Account number 55200178. Reference: ST-100877',
      ),
      note('card', 3, BANK, 'Your card is on its way', 'Account number 55200178'),
      note('1月', 4, BANK, '2027年1月分のご請求', 'お客様番号 55200178'),
      note('2月', 5, BANK, '２０２７年２月分のご請求', 'お客様番号 55200178'),
    ]);
    expect(stories).toEqual(['1月 2月', 'jan feb']);
  });

  it('join a reply without headers by its subject, but only between the same people', async () => {
    const { stories } = await link([
      note('ann', 1, ANN, 'Question', 'Have you a ladder?'),
      note('answer', 2, OWNER, 'RE: Question', 'Yes.', { to: [ANN] }),
      note('bob', 3, 'bob@post.example', 'Question', 'Have you a drill?'),
    ]);
    expect(stories).toEqual(['ann answer']);
  });
});

describe('promotions', () => {
  const cases: [boolean, string, string, string, MailFields?][] = [
    [true, 'hello@dental.example', 'Brighter teeth', 'Whitening is 20% off this month. Book now.'],
    [
      true,
      'kim@studio.example',
      'Last chance',
      'Our spring sale ends tonight.\n\nTo unsubscribe, reply STOP.',
    ],
    [
      true,
      'notify@social.example',
      'Bo commented on your photo',
      'See what they said.',
      { bulkHeaders: LIST },
    ],
    [true, 'hello@smile.example', 'Time for a visit?', 'A check-up for just $59. Book online.'],
    [true, 'info@tabi.example', '春の温泉旅', '箱根1泊2食9,800円～。お早めにご予約ください。'],
    [
      true,
      'news@gym.example',
      '健診結果が心配な方に',
      '体験は無料です。詳しくはこちら https://gym.example/a',
      { bulkHeaders: LIST },
    ],
    [false, 'info@club.example', 'Quiz night!', 'Join us on 12 March at 7:30pm. Teams pay £3.'],
    [false, 'info@net.example', 'Our prices', 'Your plan goes from £28 to £31 a month.'],
    [false, 'hello@smile.example', 'Tuesday', 'See you Tuesday at 2pm. Whitening is 20% off!'],
    [false, 'owner-birds@list.example', 'Walks', 'Book now!', { bulkHeaders: LIST }],
    [true, 'info@mise.example', '週末のお知らせ', '今だけ全品半額！クーポンもあります。'],
    [
      false,
      'hello@shop.example',
      'Your receipt',
      'Thanks for your order. Total paid £12.\nGet 10% off next time: shop now!',
      { bulkHeaders: LIST },
    ],
    [
      false,
      'info@denki.example',
      '3月分のお知らせ',
      'ご請求金額 5,400円\nアプリならポイント2倍！お得なクーポンも。',
      { bulkHeaders: LIST },
    ],
    [
      false,
      'news@school.example',
      'Spring newsletter',
      'Dear parents, the PTA cake sale is on Friday.',
      { bulkHeaders: LIST },
    ],
    [
      false,
      'bo@post.example',
      '[birds] Scope for sale',
      'Half price, last chance!',
      { bulkHeaders: LIST },
    ],
    [false, ANN, 'boots', 'They are 30% off in the summer sale, shall I get you some?'],
    [false, 'info@club.example', 'Pitch closed', 'The grass is being cut.', { bulkHeaders: LIST }],
  ];

  it.each(cases)('%s: %s, %s', async (expected, from, subject, body, more = {}) => {
    const { promotions } = await link([note('it', 1, from, subject, body, more)]);
    expect(promotions).toEqual(expected ? ['it'] : []);
  });

  const run = (from: string, subject: string, ...bodies: string[]): MailContent[] =>
    bodies.map((body, at) => note(`${at}`, 1 + at, from, subject, body, { bulkHeaders: LIST }));

  it('include the circulars of a sender that sends nothing else, whatever their words', async () => {
    const bodies = [120, 340, 560].map((points) => `${points} stars lapse on 30 April.`);
    const circulars = run('info@stars.example', 'Stars', ...bodies);
    expect((await link(circulars)).promotions).toEqual(['0', '1', '2']);
    expect((await link(circulars.slice(1))).promotions).toEqual([]);
    const receipt = note('paid', 9, 'info@stars.example', 'Receipt', 'Total paid £12.');
    expect((await link([...circulars, receipt])).promotions).toEqual([]);
  });

  it("leave out a club's fixtures, however many come", async () => {
    const bodies = [13, 20, 27].map((day) => `We play on ${day} March at 9:10am, court 6.`);
    expect((await link(run('info@club.example', 'Draw', ...bodies))).promotions).toEqual([]);
  });

  it('leave out news of a change from a sender that mostly advertises', async () => {
    const from = 'info@gigs.example';
    const adverts = run(from, 'Just announced', 'Presale now.', 'Book now.', 'Selling fast.');
    const news = note('off', 9, from, 'The Larks', 'The show on 23 April is cancelled.', {
      bulkHeaders: LIST,
    });
    expect((await link([...adverts, news])).promotions).toEqual(['0', '1', '2']);
  });

  it('spare the doubtful mail of a sender to whom the owner writes', async () => {
    const magazine = HOUSEHOLD.filter(({ from }) => from.address === MAGAZINE);
    const letter = note('letter', 1, OWNER, 'My column', 'Here it is.', { to: [MAGAZINE] });
    expect((await link([...magazine, letter])).promotions).toEqual(['sale']);
  });
});
