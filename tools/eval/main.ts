import { resolve } from 'node:path';
import { readEnronSet, readJsonSet } from './data-sets';
import { evaluateDates } from './dates';
import { evaluateRanking, RANKING_HEADING } from './ranking';
import { evaluateSchedules } from './schedules';

// The labels were made for this time zone.
process.env.TZ = 'Asia/Tokyo';

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run eval -- DATA_FOLDER (its layout is in docs/search.md)');
  process.exit(2);
}
const dataDir = resolve(process.env.INIT_CWD ?? '.', folder);

console.log(RANKING_HEADING);
for (const set of [
  readJsonSet(dataDir, 'household'),
  await readEnronSet(dataDir),
  readJsonSet(dataDir, 'jsquad'),
]) {
  console.log((await evaluateRanking(set)).join('\n'));
}
console.log(['', ...(await evaluateSchedules(dataDir)), '', ...evaluateDates(dataDir)].join('\n'));
