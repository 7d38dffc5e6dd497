import { openReceiver } from './locationReceiver';
import type { Fix, OpenReceiver, Position, Reading } from './locationTypes';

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

/** Gives a way to close the receiver that also works while it is still opening. */
function listen(listener: Parameters<OpenReceiver>[0]) {
  let isClosed = false;
  let receiver: { remove(): void } | void;
  openReceiver(listener).then(
    (opened) => (isClosed ? opened?.remove() : (receiver = opened)),
    () => listener.onFailure('unavailable'),
  );
  return () => {
    isClosed = true;
    receiver?.remove();
  };
}

/** Reports until it is stopped. After "unavailable" it keeps listening, and may yet find a fix. */
function follow(mayAsk: boolean, report: (position: Position) => void) {
  let isStopped = false;
  let held: Reading | undefined;
  let timer = setTimeout(onSilence, LONGEST_WAIT_MS);
  let close = listen({ mayAsk, onReading, onFailure });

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
    // A browser is silent both at rest and when it has lost the signal. A new watch tells which.
    if (held) {
      close();
      timer = setTimeout(onSilence, LONGEST_WAIT_MS);
      close = listen({ mayAsk: false, onReading, onFailure });
    }
    if (freshFix(held)) return;
    held = undefined;
    report({ status: 'unavailable' });
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
    close();
  };
}

const watchers = new Set<(position: Position) => void>();
let shared: { stop(): void; position?: Position } | undefined;

function reportToAll(position: Position) {
  if (shared) shared.position = position;
  watchers.forEach((watcher) => watcher(position));
}

/** All watchers share one receiver, since a browser tells a second nothing until the device moves. */
export function watchPosition(mayAsk: boolean, report: (position: Position) => void) {
  const known = shared?.position;
  watchers.add(report);
  if (known?.fix && freshFix(latest)) report(known);
  else if (!shared || known || mayAsk) {
    shared?.stop();
    shared = { stop: follow(mayAsk, reportToAll) };
  }
  return () => {
    watchers.delete(report);
    if (watchers.size > 0) return;
    shared?.stop();
    shared = undefined;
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
