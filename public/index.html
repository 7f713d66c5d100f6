<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#12306B" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app first draws. */
      #root:empty {
        background: #12306b url('/icons/icon.svg') center / 160px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Bu uygulama JavaScript gerektirir. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
