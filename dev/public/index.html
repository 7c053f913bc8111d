<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Daybound preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither a focus outline of its own nor a permanent scroll bar. */
      * {
        outline: none;
        scrollbar-width: none;
      }
      /*
       * A covered screen keeps its layout, as on a phone. Under display: none, FlashList measures
       * every row as 0 high and mounts them all.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
