import { mailContent, openMailIndex } from '@mailsearch/testkit/mail-index';
import { expect, it } from 'vitest';

it('lists the senders that hold a text, taken literally, those who write most first', async () => {
  const { add, search } = await openMailIndex();
  const ines = 'Ines Duarte <ines@example.com>';
  const senders = ['Tomo <t_arai@example.com>', ines, ines];
  await add(senders.map((from, index) => mailContent({ from, subject: `Note ${index}` })));
  const names = async (text) => (await search.senders(text, 5)).map(({ name }) => name);
  expect(await names('')).toEqual(['Ines Duarte', 'Tomo']);
  expect(await names('ＤＵＡＲＴＥ')).toEqual(['Ines Duarte']);
  expect(await names('_')).toEqual(['Tomo']);
  expect(await names('%')).toEqual([]);
});

it('has no story for a message that is gone', async () => {
  const { search } = await openMailIndex();
  expect(await search.story('local/INBOX/9')).toEqual({ others: [], changedBy: null });
});
