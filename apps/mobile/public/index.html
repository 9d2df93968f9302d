<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Overseas</title>
    <style>
      /* The page, muted and blue colours of src/ui/tokens.ts, needed here before any script runs. */
      html {
        color-scheme: light dark;
        background: light-dark(#f7f5f2, #1b1a20);
      }
      :focus-visible {
        outline: 2px solid light-dark(#2a62b4, #8ec5ff);
        outline-offset: 2px;
      }
      select {
        appearance: none;
      }
      select,
      input {
        text-overflow: ellipsis;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Seen while the app downloads, and covered by its first screen. */
      body::before {
        content: "Overseas" / "";
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-content: center;
        font:
          30px Georgia,
          serif;
        color: light-dark(#5e5a52, #aeb2c2);
      }
    </style>
  </head>
  <body>
    <noscript>Overseas needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
