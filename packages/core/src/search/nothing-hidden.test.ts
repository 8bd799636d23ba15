import { mailContent, openMailIndex } from '@mailsearch/testkit/mail-index';
import { propertyRuns } from '@mailsearch/testkit/property-runs';
import { openScanningSearch } from '@mailsearch/testkit/scanning-search';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const NOW = new Date('2025-10-08T09:00:00+09:00');
const ids = ({ results }) => results.map((result) => result.messageIdHeader);

/** Oldest first, an hour apart, and each named by its `name` or its number. */
async function mailbox(mails) {
  const index = await openMailIndex();
  await index.add(
    mails.map(({ name, ...fields }, at) =>
      mailContent({
        messageIdHeader: name ?? `m${at}`,
        receivedAt: new Date(NOW.getTime() - (mails.length - at) * 3_600_000).toISOString(),
        ...fields,
      }),
    ),
  );
  return (request) => index.search.find(request, NOW);
}

const many = (count, make) => Array.from({ length: count }, (_, at) => make(at));

it('leads with the newest of a long run of like notices', async () => {
  const alert = (at) => ({
    subject: 'Card purchase alert',
    bodyText: `You paid $${at}.00 by card.`,
  });
  const find = await mailbox([...many(300, alert), { ...alert(1234), name: 'today' }]);
  const found = await find('card purchase');
  expect([ids(found)[0], found.count, found.results.length]).toEqual(['today', 301, 50]);
});

it('lists the word as typed before many longer words that begin with it', async () => {
  const rent = (at) => ({
    name: 'rent',
    bodyText: `${'Some other news. '.repeat(40 + at)}The rent.`,
  });
  const find = await mailbox([
    ...many(12, rent),
    ...many(60, (at) => ({ from: `shop${at}@example.com`, bodyText: `Rental ${at}` })),
  ]);
  expect(ids(await find('rent')).slice(0, 12)).toEqual(Array(12).fill('rent'));
});

it('finds the one mail with both words, however common one of them is', async () => {
  const shop = { from: 'Megastore <orders@megastore.example>', subject: 'Megastore order' };
  const find = await mailbox([
    { ...shop, name: 'both', bodyText: `${'Some other news. '.repeat(50)}Your refund.` },
    ...many(120, (at) => ({ subject: 'Refund', bodyText: `Refund ${at}` })),
    ...many(3000, (at) => ({ ...shop, bodyText: `Parcel ${at}` })),
  ]);
  const found = await find('megastore refund');
  expect([ids(found)[0], found.count]).toEqual(['both', 3121]);
});

it('finds a quotation among many mails with its words, and one of small words alone', async () => {
  const find = await mailbox([
    {
      name: 'quoted',
      bodyText: `${'Some other news. '.repeat(50)}For your\nreview. It was to be.`,
    },
    ...many(60, (at) => ({ subject: 'Review', bodyText: `Review ${at}, for your reviews` })),
  ]);
  expect(ids(await find('"for your review"'))).toEqual(['quoted']);
  expect(ids(await find('"was to be"'))).toEqual(['quoted']);
});

it('finds a Japanese quotation from the index in just the mail whose text has it', async () => {
  const run = (marks, minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom(...`合鍵のはケー${marks}`), minLength, maxLength });
  const texts = fc.sample(run('、。 a', 4, 12), { numRuns: 150, seed: 3 });
  const find = await mailbox(texts.map((bodyText) => ({ subject: '', bodyText })));
  for (const phrase of fc.sample(run('', 2, 3), { numRuns: 60, seed: 3 })) {
    const holding = texts.flatMap((text, at) => (text.includes(phrase) ? `m${at}` : []));
    expect(ids(await find(`「${phrase}」`)).sort()).toEqual(holding.sort());
  }
});

it('is not flooded by the first letter of a next word in katakana', async () => {
  const find = await mailbox([
    { name: 'trip', bodyText: '京都のライブです。' },
    { name: 'other', bodyText: 'こちらから連絡します。' },
  ]);
  expect(ids(await find('京都ラ'))).toEqual(['trip']);
  expect((await find('ラ')).count).toBe(2);
});

it('leads with the whole of a kana word of more than 255 pairs', async () => {
  const unit = fc.constantFrom(...'アイウエオカキクケコサシスセソタチツテトナニヌネノ');
  const [word] = fc.sample(fc.string({ unit, minLength: 290, maxLength: 290 }), {
    numRuns: 1,
    seed: 3,
  });
  const find = await mailbox([
    { name: 'whole', bodyText: word },
    { name: 'part', bodyText: word.slice(0, 200) },
  ]);
  expect(ids(await find(word))).toEqual(['whole', 'part']);
});

it('keeps apart two questions that are asked at once', async () => {
  const find = await mailbox(many(60, (at) => ({ bodyText: `${at % 2 ? 'Tea' : 'Cake'} ${at}` })));
  const inTurn = [await find('tea'), await find('cake')];
  expect(await Promise.all([find('tea'), find('cake')])).toEqual(inTurn);
});

it('lets a mail far down the list take the place of its story’s best', async () => {
  const index = await openMailIndex();
  const mail = (name, day, fields) =>
    mailContent({
      messageIdHeader: `<${name}>`,
      receivedAt: `2025-09-${day}T00:00:00.000Z`,
      ...fields,
    });
  const filler = 'Some other news. '.repeat(40);
  await index.add([
    mail('first', 10, {
      from: 'Fence Co <jo@fence.example>',
      subject: 'Plans',
      bodyText: 'A fence.',
    }),
    ...many(20, (at) => mail(at, 15, { from: `a@shop${at}.example`, bodyText: `Fence ${at}` })),
    mail('reply', 20, {
      subject: 'Re: Plans',
      inReplyTo: '<first>',
      bodyText: `${filler}The fence.`,
    }),
  ]);
  expect(ids(await index.search.find({ text: 'fence', limit: 1 }, NOW))).toEqual(['<reply>']);
});

it('lists more on request, and keeps the order of what it listed before', async () => {
  const find = await mailbox(
    many(130, (at) => ({ bodyText: `Tea ${'and cake '.repeat(at % 40)}${at}` })),
  );
  const [first, more] = [await find('tea'), await find({ text: 'tea', limit: 100 })];
  expect(ids(more).slice(0, 50)).toEqual(ids(first));
  expect([new Set(ids(more)).size, more.count]).toEqual([100, 130]);
});

const word = fc.constantFrom(
  ...'rent rental bill invoice gate code dentist dental review for the Wi-Fi wifi 10/9 $40 moved'.split(
    ' ',
  ),
  ...'駐車場 契約 鍵 合鍵 チケット の 家賃 賃料'.split(' '),
);
const words = (maxLength) => fc.array(word, { maxLength }).map((all) => all.join(' '));
const anyMail = fc.record({
  from: fc.constantFrom('Ann <ann@example.com>', 'Bill <bill@example.org>', 'gate@example.net'),
  to: fc.constantFrom([], ['Ann <ann@example.com>']),
  subject: words(3),
  bodyText: fc
    .array(fc.tuple(fc.constantFrom('', '', '> '), words(12)))
    .map((lines) => lines.map((line) => line.join('')).join('\n')),
  attachmentNames: fc.constantFrom([], [], ['GateCode.pdf']),
  receivedAt: fc
    .integer({ min: 0, max: 60 })
    .map((days) => new Date(NOW.getTime() - days * 86_400_000).toISOString()),
});
const anyRequest = fc.record({
  text: fc
    .tuple(
      fc.constantFrom(
        '',
        '',
        'latest ',
        'next ',
        'from Ann ',
        'tomorrow ',
        'last month ',
        '-gate ',
        'subject:bill ',
        '"gate code" ',
      ),
      words(3),
    )
    .map((parts) => parts.join('')),
  order: fc.constantFrom('best', 'best', 'newest'),
  limit: fc.constantFrom(1, 5, 50),
});

it('lists what scoring every mail would give, also as mail keeps coming', async () => {
  const batches = fc.array(fc.array(anyMail, { minLength: 20, maxLength: 60 }), {
    minLength: 2,
    maxLength: 2,
  });
  await fc.assert(
    fc.asyncProperty(
      batches,
      fc.array(anyRequest, { minLength: 12, maxLength: 12 }),
      async (all, requests) => {
        const index = await openMailIndex();
        let number = 0;
        for (const batch of all) {
          await index.add(
            batch.map((mail) => mailContent({ ...mail, messageIdHeader: `m${number++}` })),
          );
          const scanning = await openScanningSearch(index.store);
          for (const request of requests) {
            const [found, scanned] = [
              await index.search.find(request, NOW),
              await scanning(request, NOW),
            ];
            expect(ids(found)).toEqual(ids(scanned).slice(0, request.limit));
            expect(found.count).toBe(scanned.results.length);
          }
        }
      },
    ),
    propertyRuns(15),
  );
});

it('lists the same with words that are too common to read by use', async () => {
  const index = await openMailIndex();
  const common = fc.subarray('bill gate review dental parcel 契約 駐車場 ポケット'.split(' '), {
    minLength: 6,
  });
  const shapes = fc.record({
    subject: fc.oneof(
      words(1),
      common.map(([first]) => first),
    ),
    from: fc.constantFrom('Ann <ann@example.com>', 'Bill <bill@example.org>'),
    bodyText: fc
      .tuple(
        common,
        fc.nat(30),
        words(1),
        fc.constantFrom('', '', '\n\nUnsubscribe from rent news'),
      )
      .map(
        ([held, filler, rare, end]) =>
          `${held.join(' ')} ${'Other news. '.repeat(filler)}${rare}${end}`,
      ),
    attachmentNames: fc.constantFrom([], ['Scan.pdf']),
  });
  const mails = fc.sample(shapes, { numRuns: 3200, seed: 7 });
  const asAdvert = ({ subject, bodyText }) => ({
    from: 'Deals <offers@deals.example>',
    subject: `${subject}: 20% off, today only`,
    bodyText: `${bodyText} Shop now and save 20%. Limited time offer.\n\nUnsubscribe`,
  });
  await index.add(
    mails.map((mail, at) =>
      mailContent({ ...(at % 7 ? mail : asAdvert(mail)), messageIdHeader: `m${at}` }),
    ),
  );
  const scanning = await openScanningSearch(index.store);
  for (const text of [
    'bill',
    'gate bill',
    'wifi parcel',
    'when is the rent bill due',
    'gate review of the dental parcel bill',
    'latest dental review has:attachment',
    'parcel review -gate',
    'gate parcel from Ann',
    'dental review tomorrow',
    'dental parcel discount',
    '駐車場の契約',
    'ポケット',
    'チケット',
    'チケットの契約',
    '場',
    'gate code',
  ]) {
    const scanned = await scanning({ text }, NOW);
    for (const limit of [1, 50]) {
      const found = await index.search.find({ text, limit }, NOW);
      expect(ids(found)).toEqual(ids(scanned).slice(0, limit));
      expect(found.count).toBe(scanned.results.length);
    }
  }
  expect((await index.search.find('invoice', NOW)).count).toBeGreaterThan(2000);
}, 120_000);
