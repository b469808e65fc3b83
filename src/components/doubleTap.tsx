// A sheet or dialog that comes or goes puts another control under the finger. The second half of a
// double tap must not press it.
import { type MouseEvent, type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { size } from '@/theme/metrics';

const DOUBLE_TAP_MS = 400;

let lastTap = { left: 0, top: 0, untilMs: 0 };
const useClosedLayerCount = create(() => 0);

export function noteTap(event?: GestureResponderEvent): void {
  // A key or a screen reader presses at no position.
  const { pageX: left, pageY: top } = event?.nativeEvent ?? {};
  if (left && top) lastTap = { left, top, untilMs: performance.now() + DOUBLE_TAP_MS };
}

/** As `onMouseDown`, stops a browser from taking the focus off the field that has it. */
export function keepFocus(event: MouseEvent): void {
  event.preventDefault();
}

/** Covers the spot of the last tap for what is left of a double tap's time. */
function Shield(): ReactNode {
  const [{ untilMs, ...spot }] = useState(lastTap);
  const [isUp, setIsUp] = useState(() => performance.now() < untilMs);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), untilMs - performance.now());
    return () => clearTimeout(timer);
  }, [untilMs]);
  return isUp && <View collapsable={false} style={[styles.shield, spot]} onMouseDown={keepFocus} />;
}

/** Goes last inside a sheet or dialog. */
export function LayerShield(): ReactNode {
  useEffect(() => () => useClosedLayerCount.setState((count) => count + 1), []);
  return <Shield />;
}

/** Goes last inside the app, and rises each time a sheet or dialog closes. */
export function PageShield(): ReactNode {
  return <Shield key={useClosedLayerCount()} />;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: size.button,
    height: size.button,
    margin: -size.button / 2,
  },
});
