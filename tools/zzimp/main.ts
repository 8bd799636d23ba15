import { Session } from 'node:inspector/promises';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createHash } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { baselineImport } from '../bench/jobs/baseline';
import { ourImport } from '../bench/jobs/our-import';
const [name, side] = process.argv.slice(2);
const job = {
  ...JSON.parse(readFileSync(`/tmp/phones/job-${name}.json`, 'utf8')),
  databaseFile: `${process.env.OUT ?? '/tmp/phones'}/${name}-${side}.db`,
};
for (const s of ['', '-wal', '-shm']) rmSync(job.databaseFile + s, { force: true });
if (side === 'base') {
  await import('imapflow');
  await import('mailparser');
}
const sqls = new Map<string, number[]>();
const cpu = () => {
  const u = process.cpuUsage();
  return (u.user + u.system) / 1000;
};
if (process.env.SQL) {
  const note = (k: string, i: number, ms: number) => {
    k = k.replace(/\s+/g, ' ').slice(0, 90);
    const e = sqls.get(k) ?? [0, 0, 0];
    e[i] += ms;
    e[2] += i;
    sqls.set(k, e);
  };
  const P: any = Sqlite.prototype;
  const { prepare, exec } = P;
  P.exec = function (q: string) {
    const t = cpu();
    const r = exec.call(this, q);
    note(q, 1, cpu() - t);
    return r;
  };
  P.prepare = function (q: string) {
    const t = cpu();
    const st = prepare.call(this, q);
    note(q, 0, cpu() - t);
    return {
      reader: st.reader,
      ...Object.fromEntries(
        ['all', 'run'].map((m) => [
          m,
          (...a: any[]) => {
            const t = cpu();
            const r = st[m](...a);
            note(q, 1, cpu() - t);
            return r;
          },
        ]),
      ),
    };
  };
}
if (process.env.WARM) {
  await (side === 'base'
    ? baselineImport({ ...job, databaseFile: ':memory:', baselineMessages: 50 })
    : ourImport({ ...job, databaseFile: ':memory:' }));
}
const session = new Session();
if (process.env.PROF) {
  session.connect();
  await session.post('Profiler.enable');
  await session.post('Profiler.setSamplingInterval', { interval: 700 });
  await session.post('Profiler.start');
}
const c = process.cpuUsage();
const r: any = await (side === 'base' ? baselineImport : ourImport)(job);
const { user, system } = process.cpuUsage(c);
let digest = '';
if (process.env.PROF)
  writeFileSync(
    `${process.env.OUT ?? '/tmp/phones'}/${name}.cpuprofile`,
    JSON.stringify((await session.post('Profiler.stop')).profile),
  );
if (process.env.SQL) {
  for (const [k, e] of [...sqls].sort((a, b) => b[1][0] + b[1][1] - a[1][0] - a[1][1]).slice(0, 28))
    console.log(e.map((x) => x.toFixed(0).padStart(5)).join(''), k);
  console.log(
    'total cpu',
    (user + system) / 1000,
    'prepare',
    [...sqls.values()].reduce((a, e) => a + e[0], 0),
    'run',
    [...sqls.values()].reduce((a, e) => a + e[1], 0),
  );
  process.exit();
}
if (side !== 'base' && process.env.DIGEST) {
  const db = new Sqlite(job.databaseFile);
  for (const q of [
    'select * from mail order by serial',
    'select * from mail_body order by 1',
    'select * from change',
    'select * from fact',
    'select * from link',
    'select sum(doc*(offset+1)%1000), count(*), term, col from term_instance group by term, col',
  ])
    digest +=
      ' ' +
      createHash('md5')
        .update(JSON.stringify(db.prepare(q).raw().all()))
        .digest('hex')
        .slice(0, 5);
}
console.log(
  name,
  side,
  'cpu ms/msg',
  ((user + system) / 1000 / (side === 'base' ? job.baselineMessages : job.size)).toFixed(3),
  'wall',
  r.msPerMessage.toFixed(3),
  'hold',
  r.holdMs?.toFixed(0),
  'sql',
  r.sqlCalls,
  'MB',
  statSync(job.databaseFile).size / 1e6,
  digest,
);
process.exit();
