import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const LAUNCHER = fileURLToPath(new URL('../launch.mjs', import.meta.url));

export interface RunningDriver {
  process: ChildProcess;
  /** A string is sent as it is. Rejects if the driver ends before it replies. */
  send(request: object | string): Promise<unknown>;
  /** Ends the input, and resolves with the exit code and any output that no request asked for. */
  end(): Promise<{ code: number | null; unasked: string[] }>;
}

/** Runs the driver as a subprocess, for tests. */
export function startDriver(args: string[], cwd?: string): RunningDriver {
  const child = spawn(process.execPath, [LAUNCHER, 'driver', ...args], {
    cwd,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  return {
    process: child,
    async send(request) {
      child.stdin.write(`${typeof request === 'string' ? request : JSON.stringify(request)}\n`);
      const { done, value } = await lines.next();
      if (done) throw new Error('The driver ended without a reply');
      return JSON.parse(value);
    },
    async end() {
      child.stdin.end();
      const unasked: string[] = [];
      for await (const line of lines) unasked.push(line);
      await closed;
      return { code: child.exitCode, unasked };
    },
  };
}
