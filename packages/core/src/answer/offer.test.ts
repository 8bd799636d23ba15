import { composeMail } from '@mailsearch/testkit/compose-mail';
import { openTestArchive } from '@mailsearch/testkit/open-test-archive';
import { createScriptedAnswerer } from '@mailsearch/testkit/scripted-answerer';
import { expect, it, onTestFinished } from 'vitest';
import { leadingResults } from './offer';

const NOW = new Date('2025-10-08T09:00:00+09:00');

it.each([
  ['one mail a story', 'abbcbdef', [0, 1, 3, 5, 6]],
  ['the second mail of the best story too', 'aaabcde', [0, 1, 3, 4, 5]],
  ['folded mail when there are too few stories', 'abbbbbc', [0, 1, 2, 3, 6]],
])('offers %s', (_, stories, serials) => {
  const results = [...stories].map((story, serial) => ({ id: `id${serial}`, serial, story }));
  expect(leadingResults(results).map(({ serial }) => serial)).toEqual(serials);
});

async function askAboutMovedVisit(reply) {
  const answerer = createScriptedAnswerer({ reply });
  const archive = await openTestArchive({ answerer, now: () => NOW });
  onTestFinished(archive.close);
  const from = 'Oak Clinic <desk@oak-clinic.example.com>';
  await archive.addMail(
    composeMail({
      from,
      subject: 'Appointment confirmed',
      text: 'Your orthodontist appointment is on October 20 at 10:00 AM.\nBooking reference: OC-48213',
    }),
  );
  const change = await archive.addMail(
    composeMail({
      from,
      date: new Date('2025-10-03T00:00:00Z'),
      subject: 'Appointment rescheduled',
      text: 'Your appointment has moved from October 20 to October 27 at 3:00 PM.\nBooking reference: OC-48213',
    }),
  );
  const all = await archive.search.find('orthodontist', NOW);
  const found = { ...all, results: all.results.filter(({ id }) => id !== change.id) };
  const answer = await archive.answers.answer(found, NOW, new AbortController().signal);
  return { answer, change, prompt: answerer.prompts[0] };
}

it('puts the change beside the changed mail, though the search did not list it', async () => {
  const { answer, change, prompt } = await askAboutMovedVisit('October 27.\nSources: m2');
  expect(prompt).toMatch(/id="m1">[^<]*Changed later by: m2[^]*id="m2">[^<]*October 27/);
  expect(answer).toMatchObject({ sources: [{ message: { id: change.id } }], unverified: [] });
});

it.each(['October 20.\nSources: m1', 'October 20.'])(
  'stars a changed mail only with its mark: %j',
  async (reply) => {
    const { answer, change } = await askAboutMovedVisit(reply);
    expect(answer.sources).toMatchObject([{ message: { changedBy: { id: change.id } } }]);
  },
);
