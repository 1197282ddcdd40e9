import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

/** Reads the clock at each tick, since timers stop while the player is in their mail app. */
export function useCountdown(startTime: number, durationSeconds: number): number {
  const [now, setNow] = useState(startTime);
  const elapsedSeconds = Math.floor(Math.max(0, now - startTime) / SECOND_MS);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return remainingSeconds;
}
