<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Taktmark</title>
    <link rel="icon" href="data:," />
    <style>
      * {
        scrollbar-width: none;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        background: #ccd5e2;
        user-select: none;
      }
      input,
      textarea {
        outline: none;
      }
      iframe {
        width: 390px;
        height: min(844px, 100% - 32px);
        margin: auto;
        border: 0;
        border-radius: 24px;
        box-shadow: 0 16px 48px rgb(15 23 42 / 30%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A wide window shows the page again in a frame, so that the app's window has a phone's size.
      if (window.innerWidth > 600) {
        const frame = document.createElement('iframe');
        frame.title = 'Taktmark';
        frame.src = window.location.href;
        document.getElementById('root').append(frame);
      } else {
        const isProduction = new URLSearchParams(window.location.search).has(
          'production',
        );
        const script = document.createElement('script');
        script.src = `/dev/index.bundle?platform=web&dev=${!isProduction}`;
        document.body.append(script);
      }
    </script>
  </body>
</html>
