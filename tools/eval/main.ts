import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { evaluateAgreement } from './agreement';
import { evaluateAnswers } from './answers';
import { readEnronSet, readJsonSet } from './data-sets';
import { evaluateDates } from './dates';
import { evaluateInboxes } from './inboxes';
import { evaluateInvitations } from './invitations';
import { evaluateRanking } from './ranking';
import { evaluateSchedules } from './schedules';

const { values, positionals } = parseArgs({
  options: { misses: { type: 'boolean', default: false }, model: { type: 'string' } },
  allowPositionals: true,
});
const [folder, ...chosen] = positionals;
const dataDir = resolve(process.env.INIT_CWD ?? '.', folder ?? '');

const PARTS: Record<string, () => Promise<string[]> | string[]> = {
  inboxes: () => evaluateInboxes(dataDir, values.misses),
  household: () => evaluateRanking(readJsonSet(dataDir, 'household')),
  enron: async () => evaluateRanking(await readEnronSet(dataDir)),
  jsquad: () => evaluateRanking(readJsonSet(dataDir, 'jsquad')),
  agreement: () => evaluateAgreement(dataDir),
  schedules: () => evaluateSchedules(dataDir),
  invitations: () => evaluateInvitations(dataDir),
  dates: () => evaluateDates(dataDir),
  answers: () => evaluateAnswers(dataDir, values.model, values.misses),
};

if (!folder || chosen.some((name) => !(name in PARTS))) {
  console.error(`Usage: npm run eval -- DATA_FOLDER [PART...] [--misses] [--model URL]
The parts are ${Object.keys(PARTS).join(', ')}. The folder's layout is in docs/search.md.`);
  process.exit(2);
}

for (const [name, evaluate] of Object.entries(PARTS)) {
  if (chosen.length > 0 && !chosen.includes(name)) continue;
  // The labels were made for this zone, unless a part has its own.
  process.env.TZ = 'Asia/Tokyo';
  console.log((await evaluate()).join('\n'));
}
