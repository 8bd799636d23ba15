import { createFakeSession, type FakeState } from './fake-imap-session';

/** The server's end of a connection. */
export interface Peer {
  send(bytes: Uint8Array): void;
  hangUp(): void;
}

const GREETING = '* OK [CAPABILITY IMAP4rev1] Fake server ready';
const UNSOLICITED = '* OK Still here\r\n* 1 FETCH (FLAGS (\\Flagged))\r\n* 0 RECENT\r\n';

/** Greets `peer`, and returns the function that takes its bytes. Text is one character a byte. */
export function serveFakeConnection(
  server: FakeState & { commands: string[] },
  peer: Peer,
): (bytes: Uint8Array) => void {
  const answer = createFakeSession(server);
  let input = '';
  let line = '';
  let literalBytes = 0;
  let sent = 0;
  let silent = false;

  function hangUp(): void {
    silent = true;
    peer.hangUp();
  }

  function send(text: string): void {
    if (silent) return;
    const { cutAfterBytes = Infinity, stallAfterBytes = Infinity, chunkSize } = server.faults;
    const room = Math.max(0, Math.min(cutAfterBytes, stallAfterBytes) - sent);
    const bytes = new Uint8Array(Buffer.from(text.slice(0, room), 'latin1'));
    for (let start = 0; start < bytes.length;) {
      const end = start + Math.max(1, chunkSize?.() ?? 16_384);
      peer.send(bytes.subarray(start, end));
      start = end;
    }
    sent += bytes.length;
    if (sent >= cutAfterBytes) hangUp();
    else if (sent >= stallAfterBytes) silent = true;
  }

  function run(tag: string, command: string): void {
    server.commands.push(command.startsWith('LOGIN ') ? 'LOGIN' : command);
    const result = server.faults.onCommand?.(command) ?? answer(command);
    if (result === 'stall') silent = true;
    else if (result === 'drop') hangUp();
    else {
      const noise = server.faults.unsolicited ? UNSOLICITED : '';
      send(`${noise}${result.untagged ?? ''}${tag} ${result.reply}\r\n`);
      if (command === 'LOGOUT' && !silent) hangUp();
    }
  }

  function receive(bytes: Uint8Array): void {
    input += Buffer.from(bytes).toString('latin1');
    for (let end; !silent && (end = input.indexOf('\r\n', literalBytes)) >= 0;) {
      // A literal is passed on as a quoted string.
      if (literalBytes > 0) line += `"${input.slice(0, literalBytes).replace(/["\\]/g, '\\$&')}"`;
      const [, text = '', size] = /^(.*?)(?:\{(\d+)\})?$/s.exec(input.slice(literalBytes, end))!;
      input = input.slice(end + 2);
      line += text;
      literalBytes = Number(size ?? 0);
      if (size) send('+ Go ahead\r\n');
      else {
        const space = line.indexOf(' ');
        run(line.slice(0, space), line.slice(space + 1));
        line = '';
      }
    }
  }

  function afterLatency(action: () => void): void {
    if (server.faults.latencyMs) setTimeout(action, server.faults.latencyMs);
    else queueMicrotask(action);
  }

  afterLatency(() => send(`${server.faults.greeting ?? GREETING}\r\n`));
  return (bytes) => afterLatency(() => receive(bytes));
}
