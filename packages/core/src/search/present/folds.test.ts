import { expect, it } from 'vitest';
import { foldResults } from './folds';

const mail = (id, story, month, more = {}) => ({
  id,
  story,
  receivedAt: `2025-0${month}-01T00:00:00.000Z`,
  from: { name: 'Shop', address: `${id}@example.com` },
  promotion: false,
  ...more,
});
const shape = (results, shown?) =>
  foldResults(results, shown).map(({ lead, folded, kind }) =>
    folded.length > 0 ? `${lead.id}: ${kind} ${folded.map(({ id }) => id)}` : lead.id,
  );

it('folds a story under its first result, and says how the rest stand to it', () => {
  const [may, june, july] = [mail('may', 1, 5), mail('june', 1, 6), mail('july', 1, 7)];
  expect(shape([july, mail('other', 2, 1), may, june])).toEqual([
    'july: earlier june,may',
    'other',
  ]);
  expect(shape([may, july, june])).toEqual(['may: later july,june']);
  expect(shape([june, july, may])).toEqual(['june: related july,may']);
});

it("folds one sender's promotions, and never that sender's receipt with them", () => {
  const offer = (id, story) => mail(id, story, 1, { promotion: true });
  expect(shape([mail('receipt', 1, 1), offer('a', 1), offer('b', 2)])).toEqual([
    'receipt',
    'a: promotions b',
  ]);
});

it('leaves a starred source in view', () => {
  const story = [mail('a', 1, 3), mail('b', 1, 2), mail('c', 1, 1)];
  expect(shape(story, new Set(['b']))).toEqual(['a: earlier c', 'b']);
});
