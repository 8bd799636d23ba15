import { perCatalogue, type Catalogue } from '../../store/catalogue';
import { setOf, type MailSet } from '../../store/mail-set';

/** Each story's mail as a chain of serials, which ends in 0. */
interface Chains {
  lastOfStory: Int32Array;
  before: Int32Array;
}

// A story may be named after a mail that is gone, and so lie beyond the arrays. It then shares a chain.
const chainsOf = perCatalogue(({ story }): Chains => {
  const { length } = story;
  const [lastOfStory, before] = [new Int32Array(length), new Int32Array(length)];
  for (let serial = 1; serial < length; serial++) {
    const slot = story[serial]! % length;
    before[serial] = lastOfStory[slot]!;
    lastOfStory[slot] = serial;
  }
  return { lastOfStory, before };
});

/** A set with all the mail of these mails' stories, and seldom more. */
export function storyMates(serials: readonly number[], catalogue: Catalogue): MailSet {
  const { story } = catalogue;
  const chains = chainsOf(catalogue);
  const mates: number[] = [];
  for (const slot of new Set(serials.map((serial) => story[serial]! % story.length))) {
    for (let mate = chains.lastOfStory[slot]!; mate; mate = chains.before[mate]!) mates.push(mate);
  }
  return setOf(mates, story.length);
}
