<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Antebook</title>
    <style>
      html {
        background-color: #0c1420;
        color-scheme: dark;
        -webkit-tap-highlight-color: transparent;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      /* Each screen scrolls by itself, as it does on a phone. */
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Without the fallback, an unset variable would leave no outline at all. */
      :where(:focus-visible) {
        outline: 2px solid var(--focus-ring, CanvasText);
      }
    </style>
    <script>
      // Runs before the first paint, so the page has the chosen theme while the app loads.
      try {
        const theme = localStorage.getItem('antebook/launch-theme');
        const systemIsLight = matchMedia('(prefers-color-scheme: light)').matches;
        if (theme === 'light' || (theme === 'system' && systemIsLight)) {
          document.documentElement.style.backgroundColor = '#F6F3EC';
          document.documentElement.style.colorScheme = 'light';
        }
      } catch {
        // A browser that blocks storage gets the default, Dark.
      }
    </script>
  </head>
  <body>
    <noscript>Antebook needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
