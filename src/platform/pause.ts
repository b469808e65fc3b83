/** With no delay, lets the screen draw and take touches before long work goes on. */
export function pause(delayMs = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
