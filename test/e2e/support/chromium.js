const fs = require('fs');
const path = require('path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH.');
  }
  return executablePath;
}

function getLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}

module.exports = { getLaunchOptions };
