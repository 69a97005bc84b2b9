/** Reloads the page when Metro reports a modified module. */
export function reloadOnSave() {
  // A save during a Chromium test must not restart the page under test.
  if (navigator.webdriver) {
    return;
  }
  const bundleUrl = document.querySelector('script[src]').src;
  const socket = new WebSocket(`ws://${window.location.host}/hot`);
  socket.addEventListener('open', () => {
    socket.send(
      JSON.stringify({
        type: 'register-entrypoints',
        entryPoints: [bundleUrl],
      }),
    );
  });
  socket.addEventListener('message', event => {
    const { type, body } = JSON.parse(event.data);
    if (
      type === 'update' &&
      !body.isInitialUpdate &&
      body.modified.length > 0
    ) {
      window.location.reload();
    }
  });
}
