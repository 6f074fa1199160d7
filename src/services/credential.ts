import { Failure, failedWith } from '@/domain/failure';

/**
 * Guards one secret. Hosts ban an address after a few failed logins, so a secret is tried by one
 * caller at a time until the server accepts it, and by nobody once the server has refused it.
 */
export class Credential {
  private secret: string;
  private readonly onStopped: (reason: Failure) => void;
  private proven = false;
  private stoppedBy: Failure | null = null;
  private alone: Promise<unknown> | null = null;
  private readonly running = new Set<Promise<unknown>>();

  constructor(secret: string, onStopped: (reason: Failure) => void = () => {}) {
    this.secret = secret;
    this.onStopped = onStopped;
  }

  /**
   * `attempt` resolves once the server has accepted the secret, and throws `signInRefused` when
   * it has not. Keep it short (one request, or one FTP login), and never nest calls.
   */
  async use<T>(attempt: (secret: string) => Promise<T>): Promise<T> {
    while (this.alone) await this.alone;
    return this.proven ? this.run(attempt) : this.runAlone(() => this.run(attempt));
  }

  /** Holds every other use until `change` has made its result the server's secret. */
  async replace(change: (secret: string) => Promise<string>): Promise<void> {
    while (this.alone) await this.alone;
    await this.runAlone(async () => {
      await Promise.allSettled([...this.running]);
      this.secret = await this.run(change);
    });
  }

  /** Every later use fails with `reason`. */
  stop(reason: Failure) {
    if (this.stoppedBy) return;
    this.stoppedBy = reason;
    this.onStopped(reason);
  }

  private runAlone<T>(work: () => Promise<T>): Promise<T> {
    const result = work().finally(() => (this.alone = null));
    this.alone = result.catch(() => {});
    return result;
  }

  private async run<T>(attempt: (secret: string) => Promise<T>): Promise<T> {
    if (this.stoppedBy) throw this.stoppedBy;
    const pending = attempt(this.secret);
    this.running.add(pending);
    try {
      const result = await pending;
      this.proven = true;
      return result;
    } catch (error) {
      if (failedWith(error, 'signInRefused')) this.stop(error as Failure);
      throw error;
    } finally {
      this.running.delete(pending);
    }
  }
}
