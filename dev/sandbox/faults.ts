import type { Impostor } from './impostors';

interface CallFaults {
  refusal?: string[];
  held?: () => Promise<void>;
  losesReply?: boolean;
  removed?: boolean;
}

interface HostFaults {
  twoFactor?: { code: string; forApi: boolean };
  impostor?: Impostor;
}

/** Calls are named `Module::func`. Each control lasts until its undo is called, or `reset()`. */
export function createFaults() {
  const calls = new Map<string, CallFaults>();
  const host: HostFaults = {};
  const featuresOff = new Set<string>();
  const undos: (() => void)[] = [];

  function of(name: string): CallFaults {
    const faults = calls.get(name) ?? {};
    calls.set(name, faults);
    return faults;
  }

  function undoable(undo: () => unknown): () => void {
    undos.push(undo);
    return undo;
  }

  function set<T, K extends keyof T>(target: T, key: K, value: T[K]) {
    target[key] = value;
    return undoable(() => delete target[key]);
  }

  const controls = {
    refuse: (name: string, ...texts: string[]) => set(of(name), 'refusal', texts),

    /** The call waits, its work not yet done, until `release()`. */
    hold(name: string) {
      let [arrive, proceed] = [() => {}, () => {}];
      const arrived = new Promise<void>((resolve) => (arrive = resolve));
      const released = new Promise<void>((resolve) => (proceed = resolve));
      const stopHolding = set(of(name), 'held', () => {
        arrive();
        return released;
      });
      const release = undoable(() => {
        stopHolding();
        proceed();
      });
      return { arrived, release };
    },

    /** The work is done, then the connection drops. */
    loseReply: (name: string) => set(of(name), 'losesReply', true),

    /** As on an older server. */
    removeCall: (name: string) => set(of(name), 'removed', true),

    switchOff(feature: string) {
      featuresOff.add(feature);
      return undoable(() => featuresOff.delete(feature));
    },

    /** With `forApi` false, as on most hosts, only the login page asks for the code. */
    demandTwoFactor: (code: string, { forApi = true } = {}) =>
      set(host, 'twoFactor', { code, forApi }),

    /** Something other than the panel answers every request. */
    answerAs: (impostor: Impostor) => set(host, 'impostor', impostor),
  };

  const clear = () => undos.splice(0).forEach((undo) => undo());
  return { controls, of, host, featuresOff, clear };
}

export type Faults = ReturnType<typeof createFaults>;
