<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f3ea;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0c1210;
        }
      }
      #root {
        display: flex;
      }
      /* The pickers draw their own arrow. */
      select {
        appearance: none;
        cursor: pointer;
      }
      /* A double tap would select a word of a control, or of the dialog that it opens. */
      [tabindex],
      [aria-modal='true'] {
        -webkit-user-select: none;
        user-select: none;
      }
      :focus-visible {
        outline: 3px solid #a67c14;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>İbadet Defteri için tarayıcınızda JavaScript açık olmalıdır.</noscript>
    <div id="root"></div>
  </body>
</html>
