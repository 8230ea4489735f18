// Paths, ports and addresses shared by the root commands. The root .env file may override them.
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const environmentFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(environmentFilePath)) {
  process.loadEnvFile(environmentFilePath);
}

const portOffset = Number(process.env.PORT_OFFSET ?? 0);

export const DEV_PORTS = {
  server: 8000 + portOffset,
  preview: 5173 + portOffset,
  metro: 8081 + portOffset,
};
export const E2E_PORTS = { server: 8001 + portOffset, preview: 5174 + portOffset };
