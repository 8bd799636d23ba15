import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installLine, providePrograms } from './programs';
import { STEPS, type Step } from './steps';
import { tallyStep, total, type Tally } from './tally';

const SKIPPED: Tally = { passed: 0, failed: 0, skipped: 1 };

function chooseSteps(names: string[]): Step[] {
  const known = STEPS.map((step) => step.name);
  if (names.some((name) => !known.includes(name))) {
    console.error(`Usage: npm test [-- STEP...], where STEP is one of: ${known.join(', ')}`);
    process.exit(2);
  }
  return STEPS.filter((step) => names.length === 0 || names.includes(step.name));
}

async function runStep(step: Step): Promise<Tally> {
  console.log(`\n== ${step.name}`);
  const folder = mkdtempSync(join(tmpdir(), 'check-'));
  const report = join(folder, 'report.json');
  let succeeded = true;
  try {
    await step.run(report);
  } catch (error) {
    console.error(String(error));
    succeeded = false;
  }
  const tally = tallyStep(
    succeeded,
    existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : undefined,
  );
  rmSync(folder, { recursive: true });
  return tally;
}

function describe({ passed, failed, skipped }: Tally): string {
  const verdict = failed > 0 ? 'FAILED' : 'ok';
  return `${verdict} (${passed} of ${passed + failed + skipped})`;
}

const steps = chooseSteps(process.argv.slice(2));
const missing = providePrograms([...new Set(steps.flatMap((step) => step.needs ?? []))]);
const tallies: Tally[] = [];
const summary: string[] = [];

for (const step of steps) {
  const lacking = missing.filter((program) => step.needs?.includes(program));
  const tally = lacking.length > 0 ? SKIPPED : await runStep(step);
  const outcome = lacking.length > 0 ? `skipped: needs ${lacking.join(', ')}` : describe(tally);
  tallies.push(tally);
  summary.push(`${step.name.padEnd(8)} ${outcome}`);
}

console.log(`\n${summary.join('\n')}\n`);
if (missing.length > 0) console.log(`To run what was skipped: ${installLine(missing)}`);
const { passed, failed } = total(tallies, process.env.CI === 'true');
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
