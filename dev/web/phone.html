<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="./favicon.svg" />
    <title>Hereabouts</title>
  </head>
  <body>
    <div id="root">
      <p
        style="
          margin: 45vh auto 0;
          color: #b5a7a1;
          font-family: sans-serif;
          text-align: center;
        "
      >
        Starting…
      </p>
    </div>
    <script type="module" src="./phone/main.js"></script>
  </body>
</html>
