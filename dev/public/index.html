<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Twinporch</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #d9dfeb;
      }
      /* The transform keeps fixed-position sheets inside the phone-width column. */
      body {
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
