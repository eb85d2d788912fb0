<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="./favicon.svg" />
    <title>Hereabouts preview</title>
  </head>
  <body>
    <div id="root">
      <p style="margin: 45vh 0 0; font-family: sans-serif; text-align: center">
        Starting the preview. The first load bundles the libraries.
      </p>
    </div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
