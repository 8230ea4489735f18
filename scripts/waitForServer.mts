// Exits once the development server answers, so that the preview never opens without its API.
import { setTimeout as delay } from 'node:timers/promises';

import { DEV_PORTS } from './environment.mjs';

const POLL_INTERVAL_MS = 250;

while (!(await fetch(`http://127.0.0.1:${DEV_PORTS.server}/health`).catch(() => null))) {
  await delay(POLL_INTERVAL_MS);
}
