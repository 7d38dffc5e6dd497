<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#DCE8F2" />
    <meta name="color-scheme" content="only light" />
    <meta
      name="description"
      content="Work planning and quality assessment for forestry contractors and their customers"
    />
    <title>Standmark</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll by themselves, and pulling one down must not reload the page. */
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #dce8f2;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Standmark needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
