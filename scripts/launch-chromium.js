import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-gpu'],
  });
}
