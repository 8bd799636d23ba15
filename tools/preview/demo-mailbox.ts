import { startFakeImap, type ListeningFakeImap } from '@mailsearch/testkit/fake-imap';
import { arrival, backlog, DEMO_ADDRESS } from './demo-mail';

export const ARRIVAL_SECONDS = 20;
/** The same port each time, if it is free, so that a mailbox saved in the browser keeps working. */
const USUAL_PORT = 9993;

export async function startDemoMailbox(): Promise<ListeningFakeImap> {
  const options = {
    userName: DEMO_ADDRESS,
    password: 'demo',
    folders: { INBOX: backlog(new Date()) },
  };
  const server = await startFakeImap({ ...options, port: USUAL_PORT }).catch(() =>
    startFakeImap(options),
  );
  // Each start writes its mail afresh, so the UIDs of an earlier start no longer hold.
  server.folder().uidValidity = Math.floor(Date.now() / 1000);

  let arrived = 0;
  setInterval(() => server.deliver([arrival(arrived++, new Date())]), ARRIVAL_SECONDS * 1000);
  return server;
}
