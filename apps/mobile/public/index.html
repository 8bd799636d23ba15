<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <script>
      // SQLite starts up while the app's code loads. src/services/database.web.ts takes it over.
      earlyDatabaseWorker = new Worker('/sqlite/database-worker.js', { type: 'module' });
      earlyDatabaseWorker.onerror = () => (earlyDatabaseWorker = undefined);
    </script>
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
    <noscript>You need to enable JavaScript to run this app.</noscript>
    <div id="root"></div>
  </body>
</html>
