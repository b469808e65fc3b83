/** Uses up the browser's real quota, and returns the function that frees it. */
export async function fillStorage(page) {
  await page.evaluate(() => {
    let ballast = '';
    for (let step = 2 ** 22; step >= 1; step /= 2) {
      try {
        localStorage.setItem('ballast', ballast + 'x'.repeat(step));
        ballast += 'x'.repeat(step);
      } catch {
        // Too much; try half.
      }
    }
  });
  return () => page.evaluate(() => localStorage.removeItem('ballast'));
}

export function damageStoredSessions(page) {
  return page.evaluate(() => {
    const [key, value] = Object.entries(localStorage).find(([, text]) =>
      text.includes('cashOutMinor'),
    );
    localStorage.setItem(key, value.slice(0, -20));
  });
}
