import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LOCAL_URL = /^(data:|blob:|(http|ws):\/\/localhost[:/])/;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({executablePath: findChromium()});
}

/** Returns two live lists for `page` and its frames: console errors, and requests that leave localhost. */
export function monitorPage(page) {
  const consoleErrors = [];
  const externalUrls = [];
  page.on('pageerror', error =>
    consoleErrors.push(error.stack ?? error.message),
  );
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });
  page.on('request', request => {
    if (!LOCAL_URL.test(request.url())) {
      externalUrls.push(request.url());
    }
  });
  return {consoleErrors, externalUrls};
}
