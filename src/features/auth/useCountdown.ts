import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

interface Countdown {
  secondsLeft: number;
  start: (seconds: number) => void;
}

/** Counts down against the clock, so that time spent in the mail app counts too. */
export function useCountdown(initialSeconds = 0): Countdown {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * SECOND_MS);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }

    const timer = setInterval(() => {
      setSecondsLeft(Math.max(0, Math.round((deadline - Date.now()) / SECOND_MS)));
    }, SECOND_MS);

    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  return {
    secondsLeft,
    start: (seconds) => {
      setDeadline(Date.now() + seconds * SECOND_MS);
      setSecondsLeft(seconds);
    },
  };
}
