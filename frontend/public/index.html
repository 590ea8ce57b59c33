<!doctype html>
<!-- A translated page keeps its old words when a card changes, so it is not to be translated. -->
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="google" content="notranslate" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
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
    </style>
  </head>
  <body>
    <noscript>HOV Declare needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
