import { spawn } from 'child_process';
import { setTimeout as delay } from 'timers/promises';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';

const { baseURL, launchOptions, ...contextOptions } = playwrightConfig.use;
const POLL_INTERVAL_MS = 500;

function isPreviewRunning() {
  return fetch(baseURL).then(
    response => response.ok,
    () => false,
  );
}

async function startPreview() {
  const server = spawn('npm', ['run', 'dev'], {
    detached: true,
    stdio: 'ignore',
  });
  while (!(await isPreviewRunning())) {
    if (server.exitCode !== null) {
      throw new Error(`"npm run dev" exited with code ${server.exitCode}.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return server;
}

/** Calls `runTask(createPage)` with Chromium open and the preview served. */
export async function runWithPreview(runTask) {
  const browser = await chromium.launch(launchOptions);
  const server = (await isPreviewRunning()) ? null : await startPreview();

  async function createPage(options) {
    const page = await browser.newPage({
      ...contextOptions,
      baseURL,
      ...options,
    });
    // The first load waits for the bundle to be built.
    page.setDefaultTimeout(playwrightConfig.webServer.timeout);
    return page;
  }

  try {
    await runTask(createPage);
  } finally {
    await browser.close();
    if (server) {
      process.kill(-server.pid);
    }
  }
}
