<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Rondo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" aria-label="Simulated phone"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
