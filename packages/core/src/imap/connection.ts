import type { OpenSocket, ServerAddress, Socket } from '../ports';
import type { Command } from './commands';
import { createFramer, type Frame } from './framer';
import { ImapError } from './imap-source';
import { expectWithin, IMAP_LIMITS } from './limits';
import { createPipeline, type Collector } from './pipeline';
import { parseResponse, type Response, type Status } from './response';
import { createWatchdog } from './watchdog';

export interface ImapConnection {
  /** The server's first line. No command may run before it. */
  greeting: Promise<Status>;
  /** Resolves to the tagged status, or to the server's BYE. Rejects if the connection fails. */
  run(command: Command, collect?: Collector): Promise<Status>;
  /** The failure or the BYE that ended the connection; null while it lasts. */
  outcome(): ImapError | Status | null;
  close(reason: ImapError): void;
}

const ASTERISK = 42;

/** One socket's life: framing, the time limits, and one end for every call that waits. */
export function openConnection(
  { host, port, tls }: ServerAddress,
  openSocket: OpenSocket,
  onUnsolicited: (response: Response) => void,
): ImapConnection {
  const framer = createFramer(onFrame);
  const pipeline = createPipeline((bytes) => guard(() => socket?.write(bytes)));
  const watchdog = createWatchdog(framer.unfinishedBytes, timeOut);
  const greetingTimer = setTimeout(timeOut, IMAP_LIMITS.greetingSeconds * 1000);
  let awaitedGreeting: { resolve(status: Status): void; reject(error: ImapError): void } | null;
  const greeting = new Promise<Status>((resolve, reject) => {
    awaitedGreeting = { resolve, reject };
  });
  let socket: Socket | undefined;
  let outcome: ImapError | Status | null = null;
  let unsolicitedLines = 0;
  let unsolicitedBytes = 0;

  function end(reason: ImapError | Status): void {
    if (outcome) return;
    outcome = reason;
    clearTimeout(greetingTimer);
    watchdog.stop();
    socket?.close();
    pipeline.end(reason);
    if (reason instanceof ImapError) awaitedGreeting?.reject(reason);
  }

  function timeOut(): void {
    end(new ImapError('timeout'));
  }

  /** Socket events have no caller to throw to, so a failure ends the connection instead. */
  function guard(action: () => void): void {
    try {
      action();
    } catch (error) {
      if (!(error instanceof ImapError)) end(new ImapError('dropped'));
      else end(awaitedGreeting ? new ImapError('notImap') : error);
    }
  }

  function onFrame(frame: Frame, bytes: number): void {
    if (outcome) return;
    const response = parseResponse(frame);
    if (awaitedGreeting) {
      if (response.kind !== 'status') throw new ImapError('notImap');
      clearTimeout(greetingTimer);
      awaitedGreeting.resolve(response);
      awaitedGreeting = null;
    } else if (response.kind === 'status' && response.result === 'BYE') {
      end(response);
    } else if (pipeline.deliver(response)) {
      unsolicitedLines = unsolicitedBytes = 0;
      watchdog.answered();
      if (pipeline.isIdle()) watchdog.stop();
    } else {
      expectWithin('unsolicitedLines', ++unsolicitedLines);
      expectWithin('unsolicitedBytes', (unsolicitedBytes += bytes));
      onUnsolicited(response);
    }
  }

  function onData(bytes: Uint8Array): void {
    // Another protocol may never send a line end, so its first byte gives it away.
    const isFirst = awaitedGreeting && framer.unfinishedBytes() === 0 && bytes.length > 0;
    if (isFirst && bytes[0] !== ASTERISK) throw new ImapError('notImap');
    if (!outcome) framer.push(bytes);
  }

  guard(() => {
    socket = openSocket(
      { host, port, tls },
      {
        onData: (bytes) => guard(() => onData(bytes)),
        onEnd: ({ code }) => end(new ImapError(code)),
      },
    );
  });

  return {
    greeting,
    async run(command, collect) {
      if (outcome instanceof ImapError) throw outcome;
      if (outcome) return outcome;
      watchdog.watch();
      return pipeline.run(command, collect);
    },
    outcome: () => outcome,
    close: end,
  };
}
