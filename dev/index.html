<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Beifahrer</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'Inter-Regular';
        src: url('/assets/src/assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: 'Inter-SemiBold';
        src: url('/assets/src/assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: 'Inter-ExtraBold';
        src: url('/assets/src/assets/fonts/Inter-ExtraBold.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const isDevelopment =
        new URLSearchParams(location.search).get('build') !== 'production';
      const bundle = document.createElement('script');
      bundle.src = `/dev/index.bundle?platform=web&dev=${isDevelopment}`;
      document.body.append(bundle);
    </script>
  </body>
</html>
