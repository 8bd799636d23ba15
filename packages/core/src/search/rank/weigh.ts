import type { Catalogue } from '../../store/catalogue';
import { shareOfPair } from '../question/unspaced-words';
import { styleOf, type QuestionStyle } from '../question/word';
import type { Evidence, FoundWord, FoundWording } from '../retrieve/retrieve';
import { jointProfile } from './joint-profile';
import { profileOf, type Profile } from './profile';
import { WEIGHTS } from '../weights';

export interface WeighedWording extends FoundWording {
  profile: Profile;
  /** What a match of strength 1 is worth. */
  worth: number;
  /** The share of the word that a match covers. */
  covers: number;
}

export interface WeighedWord extends FoundWord {
  /** Those that some mail holds. */
  wordings: WeighedWording[];
  /** Its part in what there is to cover. */
  importance: number;
}

/** BM25's inverse document frequency, in the form that stays positive in a tiny mailbox. */
function rarity({ size, promotions }: Profile, { count, promotionCount }: Catalogue): number {
  const discount = 1 - WEIGHTS.promotionInRarity;
  const [holding, all] = [size - discount * promotions, count - discount * promotionCount];
  return Math.log(1 + (all - holding + 0.5) / (holding + 0.5));
}

function measure(
  wording: FoundWording,
  catalogue: Catalogue,
): { profile: Profile; rarity: number } {
  const profiles = wording.postings.map((postings) => profileOf(postings, catalogue));
  const rarities = profiles.map((profile) => rarity(profile, catalogue));
  const sum = rarities.reduce((total, each) => total + each, 0);
  if (profiles.length === 1) return { profile: profiles[0]!, rarity: sum };
  const shares = rarities.map((each) => each / sum);
  return {
    profile: jointProfile(profiles, shares, catalogue),
    rarity: sum * shareOfPair(profiles.length),
  };
}

function weighWord(word: FoundWord, catalogue: Catalogue, style: QuestionStyle): WeighedWord {
  const found = word.wordings
    .filter(({ postings }) => postings.some((it) => 'holders' in it || it.serials.length > 0))
    .map((wording) => ({ wording, ...measure(wording, catalogue) }))
    .filter(({ profile }) => profile.size > 0);
  const typed = found.find(({ wording }) => wording.kind === 'typed');
  const guess = found.find(({ wording }) => wording.standIn)?.wording.standIn;
  // Nothing outweighs the word as typed, however rare it is.
  const ceiling = typed?.rarity ?? Infinity;

  const worthOf = { ...WEIGHTS.wording, ...WEIGHTS[style].wording };
  const wordings = found.map(({ wording, profile, rarity }): WeighedWording => {
    const { kind, extent, standIn } = wording;
    const isUnlikely = standIn && (standIn.kind === 'completion' ? typed : standIn !== guess);
    const share = extent * (isUnlikely ? WEIGHTS.unlikelyStandIn : 1);
    const worth = word.weight * share * worthOf[kind] * Math.min(ceiling, rarity);
    return { ...wording, profile, worth, covers: share * WEIGHTS.covering[kind] };
  });
  const worths = wordings.map(
    ({ worth, matches }) => worth / (matches.length * shareOfPair(matches.length)),
  );
  const importance =
    word.hint || worths.length === 0 ? 0 : Math.max(...worths) + word.weight * WEIGHTS.anyWord;
  return { ...word, wordings, importance };
}

export function weighWords({ words, catalogue }: Evidence): WeighedWord[] {
  const style = styleOf(words);
  return words.map((word) => weighWord(word, catalogue, style));
}
