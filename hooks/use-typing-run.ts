import { useRef } from "react";

const PAUSE_MS = 2000;

interface TypingRun {
  /** Call on each keystroke. Keystrokes get the same run until the typing pauses or ends. */
  continueRun: () => symbol;
  endRun: () => void;
}

export function useTypingRun(): TypingRun {
  const last = useRef<{ run: symbol; at: number }>(null);
  return {
    continueRun() {
      const at = Date.now();
      const run = last.current && at - last.current.at < PAUSE_MS ? last.current.run : Symbol();
      last.current = { run, at };
      return run;
    },
    endRun() {
      last.current = null;
    },
  };
}
