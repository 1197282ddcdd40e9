// An account's days follow the server's clock and the account's zone, a guest's follow the device.
import { getDayStartTime, getLocalDate, isTimeZone, type LocalDate } from '@card-table/progression';
import { proxy, useSnapshot } from 'valtio';

import { subscribeToResume } from '../../api/resumeEvents';
import { getProgressData, useProgressData, type ProgressData } from '../../state/progress';

export const MINUTE_MS = 60_000;

interface PlayerClock {
  now: number;
  timeZone: string;
  today: LocalDate;
}

interface DeviceClock {
  time: number;
  timeZone: string;
}

export function readDeviceClock(): DeviceClock {
  return { time: Date.now(), timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
}

const deviceClock = proxy(readDeviceClock());

/**
 * Hermes takes its zones from the system, and throws for any other name. That can be the account's
 * zone, which another device reported, or the device's own when it is a bare UTC offset.
 */
function selectTimeZone(preferredTimeZone: string, deviceTimeZone: string): string {
  return [preferredTimeZone, deviceTimeZone].find(isTimeZone) ?? 'UTC';
}

function toPlayerClock(device: DeviceClock, { serverClock }: ProgressData): PlayerClock {
  const now = device.time + (serverClock?.offsetMs ?? 0);
  const timeZone = selectTimeZone(serverClock?.timeZone ?? device.timeZone, device.timeZone);
  return { now, timeZone, today: getLocalDate(now, timeZone) };
}

/** Also brings every `usePlayerClock` up to date, so that the screens show the same day. */
export function readPlayerClock(): PlayerClock {
  Object.assign(deviceClock, readDeviceClock());
  return toPlayerClock(deviceClock, getProgressData());
}

/** Renders the caller again every minute. */
export function usePlayerClock(): PlayerClock {
  return toPlayerClock(useSnapshot(deviceClock), useProgressData());
}

/** Returns the time until `date` starts for the player. */
export function getRemainingMs({ now, timeZone }: PlayerClock, date: LocalDate): number {
  return Math.max(0, getDayStartTime(date, timeZone) - now);
}

/** Ticks on the minute, and so at midnight. Returns the function that stops it. */
export function startPlayerClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advanceClock(): void {
    clearTimeout(timer);
    timer = setTimeout(advanceClock, MINUTE_MS - (readPlayerClock().now % MINUTE_MS));
  }

  const unsubscribeFromResume = subscribeToResume(advanceClock);
  advanceClock();
  return () => {
    clearTimeout(timer);
    unsubscribeFromResume();
  };
}
