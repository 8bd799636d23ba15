import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { ListeningFakeImap } from '@mailsearch/testkit/fake-imap';
import { createNodeSocketOpener } from '@mailsearch/testkit/node-socket';
import { ARRIVAL_SECONDS, startDemoMailbox } from './demo-mailbox';
import { startPreviewServer } from './server';

const DEFAULT_PORT = 8080;
const OPTIONS = {
  ca: { type: 'string', multiple: true },
  'demo-answers': { type: 'boolean' },
  help: { type: 'boolean' },
} as const;
const USAGE = `Serves the browser preview of Mail Search on PORT (${DEFAULT_PORT} by default).

  --ca FILE        also trust this PEM certificate for mail servers (may be repeated)
  --demo-answers   answer questions from a script, to show the answer card and its stars`;

/** Node ignores NODE_EXTRA_CA_CERTS once a connection brings its own list, as the relay's do. */
function readAuthorities(files: string[]): string[] {
  const fromNode = process.env.NODE_EXTRA_CA_CERTS;
  const all = fromNode && existsSync(fromNode) ? [...files, fromNode] : files;
  return all.map((file) => readFileSync(file, 'utf8'));
}

function welcome(url: string, { account }: ListeningFakeImap, demoAnswers: boolean): string {
  const answers = demoAnswers
    ? 'Answers are scripted, not AI. Ask "How much is the parking fee?" and tap the starred mail.'
    : 'A browser has no on-device AI. For starred sources, ask "this week\'s plans",\n' +
      'or start with --demo-answers (npm start -- --demo-answers) and ask any question.';
  return `
Mail Search is ready at ${url}

Demo mailbox (invented mail, a new message every ${ARRIVAL_SECONDS} s): gear, then Add mailbox.
  Email address  ${account.userName}
  App password   ${account.password}
  IMAP host      ${account.host}
  Port           ${account.port}

${answers}`;
}

async function start(findSite: () => Promise<string>): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);

  const demoAnswers = values['demo-answers'] ?? false;
  const authorities = readAuthorities(values.ca ?? []);
  const site = await findSite();
  const demo = await startDemoMailbox();
  const { url } = await startPreviewServer({
    site,
    port: Number(process.env.PORT || DEFAULT_PORT),
    openSocket: createNodeSocketOpener({ ca: [...authorities, demo.ca].join('\n') }),
    answers: demoAnswers ? 'demo' : undefined,
  });
  console.log(welcome(url, demo, demoAnswers));
}

/** Runs the preview's command line until the process is ended. */
export async function runPreview(findSite: () => Promise<string>): Promise<void> {
  try {
    await start(findSite);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    console.error(code === 'EADDRINUSE' ? 'The port is taken. Set PORT to another one.' : message);
    if (code?.startsWith('ERR_PARSE_ARGS')) console.error(`\n${USAGE}`);
    process.exit(1);
  }
}
