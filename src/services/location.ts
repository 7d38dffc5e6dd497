import { openReceiver } from './locationReceiver';
import type { Fix, Position, Reading } from './locationTypes';

export type { Fix, Position };

const LONGEST_WAIT_MS = 12_000;
const BRIEF_WAIT_MS = 2000;
/** Receivers often start by repeating where they last were. */
const OLDEST_FIX_MS = 60_000;

let latest: Reading | undefined;

function freshFix(reading: Reading | undefined): Fix | undefined {
  if (!reading || Date.now() - reading.timestamp > OLDEST_FIX_MS) return undefined;
  const { latitude, longitude, accuracy } = reading.coords;
  return accuracy === null ? undefined : { lat: latitude, lng: longitude, accuracyM: accuracy };
}

/** Reports until it is stopped. After "unavailable" it keeps listening, and may yet find a fix. */
export function watchPosition(mayAsk: boolean, report: (position: Position) => void) {
  let isStopped = false;
  let held: Reading | undefined;
  let timer = setTimeout(onSilence, LONGEST_WAIT_MS);
  let receiver = open();

  function open() {
    return openReceiver({ mayAsk, onReading, onFailure }).catch(() => onFailure('unavailable'));
  }

  function close() {
    clearTimeout(timer);
    void receiver.then((opened) => opened?.remove());
  }

  function onReading(reading: Reading) {
    const fix = freshFix(reading);
    if (isStopped || !fix) return;
    latest = held = reading;
    clearTimeout(timer);
    timer = setTimeout(onSilence, LONGEST_WAIT_MS);
    report({ status: 'found', fix });
  }

  function onFailure(status: 'denied' | 'unavailable') {
    clearTimeout(timer);
    if (!isStopped) report({ status });
  }

  function onSilence() {
    const isLost = !freshFix(held);
    if (isLost) report({ status: 'unavailable' });
    if (!held || isStopped) return;
    // A browser is silent both at rest and when it has lost the signal. A new watch tells which.
    if (isLost) held = undefined;
    close();
    timer = setTimeout(onSilence, LONGEST_WAIT_MS);
    receiver = open();
  }

  return () => {
    isStopped = true;
    close();
  };
}

/** Where the device is, if that can be known in a moment and without asking for permission. */
export async function recentFix(): Promise<Fix | undefined> {
  if (!freshFix(latest)) {
    let stop: (() => void) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise((resolve) => {
      timer = setTimeout(resolve, BRIEF_WAIT_MS);
      stop = watchPosition(false, resolve);
    });
    clearTimeout(timer);
    stop?.();
  }
  return freshFix(latest);
}
