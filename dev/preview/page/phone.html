<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nearbrush</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <script type="module" src="./phone.tsx"></script>
  </head>
  <body>
    <div id="app"></div>
    <div id="toast" role="status"></div>
  </body>
</html>
