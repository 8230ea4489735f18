// `npm run dev`: checks the prerequisites, prepares the database and starts every process.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync } from 'node:fs';
import { createServer } from 'node:net';

import concurrently from 'concurrently';

import { DEV_PORTS, MOBILE_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './environment.mjs';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function assertPortIsFree(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
    server.close();
  } catch {
    exitWithMessage(
      `Port ${port} (${name}) is in use. Stop the process that holds it, or set PORT_OFFSET in .env.`,
    );
  }
}

if (!existsSync(PYTHON_PATH)) {
  exitWithMessage(
    "The server's packages are not installed. Install Python 3.11 to 3.13 and Poetry 2, then run:\n" +
      '  poetry -P packages/server install',
  );
}
for (const [name, port] of Object.entries(DEV_PORTS)) {
  await assertPortIsFree(name, port);
}

process.env.DJANGO_SETTINGS_MODULE = 'dev.settings';
process.env.PYTHONUNBUFFERED = '1';

// This command names PostgreSQL or Redis when it cannot reach one.
const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare_database'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

mkdirSync(`${SERVER_DIRECTORY}/var`, { recursive: true });

const python = `"${PYTHON_PATH}"`;
const celery = `${python} -m celery --quiet --app maqadi.config.celery`;
const serverCommands = [
  { name: 'server', command: `${python} -m dev serve --port ${DEV_PORTS.server}` },
  { name: 'worker', command: `${celery} worker --concurrency 2 --loglevel warning` },
  { name: 'beat', command: `${celery} beat --schedule var/beat-schedule --loglevel warning` },
];
const mobileCommands = [
  { name: 'metro', command: `react-native start --no-interactive --port ${DEV_PORTS.metro}` },
  { name: 'preview', command: 'tsx ../../scripts/waitForServer.mts && vite dev dev' },
];

const { result } = concurrently(
  [
    ...serverCommands.map(command => ({ ...command, cwd: SERVER_DIRECTORY })),
    ...mobileCommands.map(command => ({ ...command, cwd: MOBILE_DIRECTORY })),
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'], padPrefix: true },
);
await result.catch(() => process.exit(1));
