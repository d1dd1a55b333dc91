import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts down from `durationSeconds`. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const endTimeMs = Date.now() + durationSeconds * 1000;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((endTimeMs - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, [isRunning, durationSeconds]);

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(durationSeconds) };
}
