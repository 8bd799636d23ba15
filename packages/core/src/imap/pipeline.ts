import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Command } from './commands';
import { ImapError } from './imap-source';
import { IMAP_LIMITS } from './limits';
import type { Response, Status } from './response';

/** Is offered untagged responses while its command runs, and says whether it learnt anything. */
export type Collector = (response: Response) => boolean;

interface Job {
  unsent: string[];
  collect?: Collector;
  resolve(status: Status): void;
  reject(error: ImapError): void;
}

export interface Pipeline {
  /** Resolves to the tagged status, whatever it is. */
  run(command: Command, collect?: Collector): Promise<Status>;
  /** Returns whether a command was waiting for this response. */
  deliver(response: Response): boolean;
  isIdle(): boolean;
  /**
   * Ends every command: with an error, or with the server's BYE as its status. The BYE is tagged
   * only for the oldest command, on which the server was working.
   */
  end(outcome: ImapError | Status): void;
}

/** Tags commands, sends them without waiting for each other, and matches the responses to them. */
export function createPipeline(write: (bytes: Uint8Array) => void): Pipeline {
  const running = new Map<string, Job>();
  let queued: Job[] = [];
  let tags = 0;

  function send(lines: string[]): void {
    if (lines.length > 0) write(utf8fromStringLoose(`${lines.join('\r\n')}\r\n`));
  }

  function startQueued(): void {
    const jobs = queued.splice(0, IMAP_LIMITS.commandsInFlight - running.size);
    send(
      jobs.map((job) => {
        const tag = `A${++tags}`;
        running.set(tag, job);
        return `${tag} ${job.unsent.shift()}`;
      }),
    );
  }

  /** Commands of the same moment share one write, which is a native call on a phone. */
  function startSoon(): void {
    if (queued.length > 0) void Promise.resolve().then(startQueued);
  }

  function finish(status: Status): boolean {
    const job = running.get(status.tag);
    if (!job) throw new ImapError('badResponse');
    running.delete(status.tag);
    job.resolve(status);
    startSoon();
    return true;
  }

  function sendLiteral({ unsent }: Job): boolean {
    const lines = unsent.splice(0, 1);
    send(lines);
    return lines.length > 0;
  }

  return {
    run: ({ lines }, collect) =>
      new Promise((resolve, reject) => {
        queued.push({ unsent: [...lines], collect, resolve, reject });
        startSoon();
      }),
    deliver(response) {
      if (response.kind === 'status' && response.tag !== '*') return finish(response);
      for (const job of running.values()) {
        if (response.kind === 'continuation' ? sendLiteral(job) : job.collect?.(response)) {
          return true;
        }
      }
      return false;
    },
    isIdle: () => running.size + queued.length === 0,
    end(outcome) {
      const [oldest] = running;
      for (const job of [...running.values(), ...queued]) {
        if (outcome instanceof ImapError) job.reject(outcome);
        else job.resolve(job === oldest?.[1] ? { ...outcome, tag: oldest[0] } : outcome);
      }
      running.clear();
      queued = [];
    },
  };
}
