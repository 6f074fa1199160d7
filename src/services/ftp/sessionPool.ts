import { Failure, failedWith } from '@/domain/failure';

import type { Session } from './session';

const MAX_CONNECTIONS = 4;

// Carriers drop quiet connections without a word. A new login is quicker than finding that out.
const MAX_IDLE_MS = 120_000;

/**
 * `shared` work is pipelined with others on one connection. The other two have one to themselves,
 * and `long` work leaves the last connection free, so that browsing goes on during transfers.
 */
export type Use = 'shared' | 'short' | 'long';

interface Slot {
  session: Session;
  use: Use;
  users: number;
  idleSince: number;
}

interface Waiter {
  use: Use;
  resolve(slot: Slot): void;
  reject(reason: unknown): void;
}

export type Work<T> = (session: Session, release: () => void) => Promise<T>;

export class SessionPool {
  private readonly logIn: () => Promise<Session>;
  private readonly waiters = new Set<Waiter>();
  private slots: Slot[] = [];
  private opening = 0;
  private limit = MAX_CONNECTIONS;
  private closed = false;

  constructor(logIn: () => Promise<Session>) {
    this.logIn = logIn;
  }

  /** `work` may call `release` to hand the connection on before it is done. */
  async run<T>(use: Use, work: Work<T>, signal?: AbortSignal): Promise<T> {
    const slot = await this.acquire(use, signal);
    let held = true;
    const release = () => {
      if (!held) return;
      held = false;
      slot.users--;
      slot.idleSince = Date.now();
      this.dispatch();
    };
    return work(slot.session, release).finally(release);
  }

  dropIdle(forMs = 0) {
    for (const { session, users, idleSince } of this.slots)
      if (users === 0 && Date.now() - idleSince >= forMs) session.control.close();
  }

  close() {
    this.closed = true;
    const reason = new Failure('cancelled');
    this.rejectWaiters(reason);
    for (const { session } of this.slots) session.control.close(reason);
  }

  private acquire(use: Use, signal?: AbortSignal): Promise<Slot> {
    let leave = () => {};
    return new Promise<Slot>((resolve, reject) => {
      if (this.closed || signal?.aborted) throw new Failure('cancelled');
      const waiter = { use, resolve, reject };
      leave = () => this.waiters.delete(waiter) && reject(new Failure('cancelled'));
      signal?.addEventListener('abort', leave);
      this.waiters.add(waiter);
      this.dropIdle(MAX_IDLE_MS);
      this.dispatch();
    }).finally(() => signal?.removeEventListener('abort', leave));
  }

  private slotFor(use: Use): Slot | undefined {
    const usedSo = this.slots.filter((slot) => slot.users > 0 && slot.use === use);
    if (use === 'shared' && usedSo[0]) return usedSo[0];
    if (use === 'long' && usedSo.length >= Math.max(1, this.limit - 1)) return undefined;
    return this.slots.find((slot) => slot.users === 0);
  }

  private dispatch() {
    this.slots = this.slots.filter(({ session }) => session.control.isOpen);
    if (this.slots.length + this.opening === 0) this.limit = MAX_CONNECTIONS;

    const waiters = [...this.waiters];
    const sharers = waiters.filter((waiter) => waiter.use === 'shared' && !this.serve(waiter));
    const others = waiters.filter((waiter) => waiter.use !== 'shared' && !this.serve(waiter));
    const wanted = Math.min(sharers.length, 1) + others.length;
    while (this.opening < wanted && this.slots.length + this.opening < this.limit) this.open();
  }

  private serve(waiter: Waiter): boolean {
    const slot = this.slotFor(waiter.use);
    if (!slot) return false;
    slot.use = waiter.use;
    slot.users++;
    this.waiters.delete(waiter);
    waiter.resolve(slot);
    return true;
  }

  private async open() {
    this.opening++;
    try {
      const session = await this.logIn();
      if (this.closed) session.control.close();
      // Otherwise a server that hangs up after each login would be dialled without end.
      if (!session.control.isOpen) throw session.control.failure('connectionLost');
      this.slots.push({ session, use: 'shared', users: 0, idleSince: Date.now() });
    } catch (error) {
      // The server may allow fewer connections than we do: make do with those that we have.
      this.limit = this.slots.length + this.opening - 1;
      if (this.limit === 0 || failedWith(error, 'signInRefused')) this.rejectWaiters(error);
    }
    this.opening--;
    this.dispatch();
  }

  private rejectWaiters(reason: unknown) {
    this.waiters.forEach(({ reject }) => reject(reason));
    this.waiters.clear();
  }
}
