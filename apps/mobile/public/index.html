<!doctype html>
<html lang="sv">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f9ff;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #00668a;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Appen behöver JavaScript. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
