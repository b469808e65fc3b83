import { useEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT_PIXELS = 24;

let lastTap: { x: number; y: number; atMs: number; openLayers: number } | undefined;
let openLayers = 0;

/** For a sheet or dialog, whose coming and going puts another control under the finger. */
export function useLayer(): void {
  useEffect(() => {
    openLayers++;
    return () => void openLayers--;
  }, []);
}

/** Whether this is the second half of a double tap, landing on something the player never saw. */
export function isStrayTap(event?: GestureResponderEvent): boolean {
  // A key or a screen reader presses at no position.
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!event || !x || !y) return false;

  const previous = lastTap;
  lastTap = { x, y, atMs: event.timeStamp, openLayers };
  if (!previous || previous.openLayers === openLayers) return false;
  return (
    lastTap.atMs - previous.atMs < DOUBLE_TAP_MS &&
    Math.hypot(x - previous.x, y - previous.y) < SAME_SPOT_PIXELS
  );
}
