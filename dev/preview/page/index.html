<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nearbrush preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./index.css" />
    <script type="module" src="./index.tsx"></script>
  </head>
  <body>
    <main>
      <iframe title="Nearbrush"></iframe>
      <div class="status-bar" aria-hidden="true">9:41 <span>&#xF05A9;&#xF0079;</span></div>
      <div class="home-bar"></div>
    </main>
    <aside></aside>
  </body>
</html>
