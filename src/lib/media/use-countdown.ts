import { useEffect, useEffectEvent, useState } from 'react';

interface Countdown {
  /** Null unless the countdown is running. */
  remainingS: number | null;
  startCountdown: (durationS: number) => void;
  cancelCountdown: () => void;
}

/** Counts down whole seconds, then calls `onFinish`. Unmounting cancels it. */
export function useCountdown(onFinish: () => void): Countdown {
  const [remainingS, setRemainingS] = useState<number | null>(null);
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (remainingS === null) return;
    const timeout = setTimeout(() => {
      setRemainingS(remainingS > 1 ? remainingS - 1 : null);
      if (remainingS <= 1) handleFinish();
    }, 1000);
    return () => clearTimeout(timeout);
  }, [remainingS]);

  return { remainingS, startCountdown: setRemainingS, cancelCountdown: () => setRemainingS(null) };
}
