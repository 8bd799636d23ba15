import { hamMessages } from '@mailsearch/testkit/ham';
import { openMailIndex } from '@mailsearch/testkit/mail-index';
import { SCHEMA_3_MAIL } from '@mailsearch/testkit/schema-3-mail';
import { createHash } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { readRawMail } from '../mail/read-raw-mail';
import { sampleMessages } from '../sample/sample-messages';
import { DERIVED_VERSIONS } from './derive';
import { FACT_LINE, FACT_VALUE } from './fact-text';

/** What each version makes of the mail below. A released version's digest changes only with that mail. */
const DIGESTS = {
  terms: { 1: 'be6a018696c8649e' },
  facts: { 1: 'a9bae4160053edaa' },
  stories: { 1: '0a2dffb9dc692c7d' },
};

const STORED = {
  terms: ['SELECT * FROM term_instance'],
  facts: [
    `SELECT serial, kind, field, start, end, quoted, ${FACT_VALUE} AS value, first_day, last_day,
       role, time, time_start, line_start, ${FACT_LINE} AS line FROM fact`,
    'SELECT quoted, footers, text_length FROM mail_detail JOIN mail USING (serial)',
  ],
  stories: ['SELECT promotion, story, changed_by FROM mail', 'SELECT changed_by FROM fact'],
};

const NOW = new Date('2025-10-08T00:00:00Z');
let store;

beforeAll(async () => {
  const real = hamMessages().filter((_raw, index) => index % 12 === 0);
  const files = [...real, SCHEMA_3_MAIL.invitation.raw];
  const index = await openMailIndex();
  await index.add(await Promise.all(files.map((raw) => readRawMail(raw, NOW))));
  await index.add([...sampleMessages('en', NOW), ...sampleMessages('ja', NOW)]);
  store = index.store;
});

it.each(Object.entries(DERIVED_VERSIONS))('derives %s as version %i did', async (kind, version) => {
  const rows = await Promise.all(STORED[kind].map((sql) => store.query(sql)));
  const digest = createHash('sha256').update(JSON.stringify(rows)).digest('hex').slice(0, 16);
  const advice = `Raise DERIVED_VERSIONS.${kind} and add its digest, or stored mail keeps the old ${kind}`;
  expect(digest, advice).toBe(DIGESTS[kind][version]);
});
