<!doctype html>
<html lang="%LANG_ISO_CODE%" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The app scrolls inside its screens. The colour is the splash screen's. */
      #root {
        position: fixed;
        inset: 0;
        display: flex;
        overflow: hidden;
        background: #0f172a;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
