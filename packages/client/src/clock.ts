/** Time and chance, injected so that a simulation can drive them from a seed. */
export interface Clock {
  now: () => number;
  /** Runs `task` once after `ms`. Returns the function that cancels it. */
  after: (ms: number, task: () => void) => () => void;
  /** In [0, 1). */
  random: () => number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  random: () => Math.random(),
};
