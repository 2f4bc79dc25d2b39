<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Parapet</title>
    <link rel="icon" href="/favicon.svg" />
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
      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }
      /* A phone's multiline TextInput grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A phone draws no focus ring on a TextInput or a backdrop. The app's styles override :where. */
      :where(input[dir], textarea[dir], [aria-hidden="true"]) {
        outline-style: solid;
        outline-width: 0;
      }
      /* A phone's picker has no border or background of its own. */
      :where(select[aria-label]) {
        margin: 0 10px;
        border: 0;
        outline: 0;
        background: none;
        font: 16px Inter_400Regular;
      }
      :where(select[aria-label] option) {
        color: CanvasText;
        background: Canvas;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
