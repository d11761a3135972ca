<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Twofold</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        margin: 0;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* A desktop window shows the app at a phone's size. Containment also confines modals. */
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          background: #8b8b90;
        }

        body {
          width: 390px;
          height: min(844px, 100vh);
          border-radius: 24px;
          contain: paint;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // React Native reads the window's size from the visual viewport. Here the body is the screen.
      Object.defineProperties(visualViewport, {
        width: { get: () => document.body.clientWidth / visualViewport.scale },
        height: { get: () => document.body.clientHeight / visualViewport.scale },
      });
    </script>
  </body>
</html>
