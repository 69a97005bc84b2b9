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
      html {
        color-scheme: dark;
        background: #0a0a0a;
      }
      /* As on a phone, a covered screen keeps its layout. FlashList would
         otherwise measure every row as 0 high, and mount all of them. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* react-native-web ignores thumbColor while a Switch is on. */
      #root div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }

      /* The control panel is mounted only in a window larger than a phone. */
      html:has(.control-panel) {
        --panel-width: 300px;
        display: grid;
        place-items: center;
        padding-right: var(--panel-width);
        background: #33343a;
      }
      body:has(.control-panel) {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border-radius: 28px;
        box-shadow: 0 0 0 8px #000;
        /* Clips the app, and contains the position: fixed of its modals. */
        contain: paint;
      }
      body:has(.control-panel[data-rotation='landscape']) {
        width: min(844px, 100vw - var(--panel-width) - 32px);
        height: 390px;
      }
      .control-panel {
        inset: 0 0 0 auto;
        display: flex;
        flex-direction: column;
        gap: 14px;
        box-sizing: border-box;
        width: var(--panel-width);
        height: 100%;
        padding: 20px;
        border: 0;
        background: #191b20;
        color: #fff;
        font: 14px/1.4 Inter-Regular;
        overflow-wrap: anywhere;
      }
      .control-panel h2 {
        margin: 0;
        font: 20px Inter-ExtraBold;
      }
      .control-panel :is(label, h3, p) {
        display: grid;
        gap: 4px;
        margin: 0;
        color: #b4b5ba;
        font: 12px/1.4 Inter-Regular;
      }
      .control-panel :is(select, button),
      .control-panel ::file-selector-button {
        min-height: 36px;
        padding: 0 12px;
        border: 0;
        border-radius: 10px;
        background: #2f3138;
        color: #fff;
        font: 14px Inter-SemiBold;
        cursor: pointer;
      }
      .control-panel :is(input, progress) {
        flex-shrink: 0;
        width: 100%;
        accent-color: #7b96ff;
      }
      .control-panel .columns {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 8px;
        align-items: end;
      }
      .control-panel [role='alert'] {
        color: #ff7b7b;
      }
      .control-panel ol {
        display: grid;
        gap: 6px;
        margin: 6px 0 0;
        padding: 0;
        color: #b4b5ba;
        list-style: none;
      }
      .control-panel li:first-child {
        color: #fff;
        font: 17px/1.3 Inter-SemiBold;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="controls"></div>
    <script>
      const isDevelopment =
        new URLSearchParams(location.search).get('build') !== 'production';
      const bundle = document.createElement('script');
      bundle.src = `/dev/index.bundle?platform=web&dev=${isDevelopment}`;
      document.body.append(bundle);
    </script>
  </body>
</html>
