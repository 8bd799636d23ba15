import { SocketError, type SocketFailure, type SocketListener } from './ports';

export interface SocketGuard {
  isOpen(): boolean;
  close(): void;
  end(failure: SocketFailure): void;
}

/** For socket adapters: tells the listener of an end once, and never after `close`. */
export function guardSocket(socket: { destroy(): unknown }, listener: SocketListener): SocketGuard {
  let open = true;

  function close(): void {
    open = false;
    socket.destroy();
  }

  function end(failure: SocketFailure): void {
    if (!open) return;
    close();
    listener.onEnd(new SocketError(failure));
  }

  return { isOpen: () => open, close, end };
}
