/** Starts the API, the worker, Metro and the preview. `npm run dev` runs this file. */
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

const API_PORT = '8000';
const METRO_PORT = '8081';
const PREVIEW_PORT = '8082';
const PYTHON_PATH = 'server/.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
function getNetworkHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return external?.address ?? 'localhost';
}

function buildServerCommand(previewHosts: string[]): ConcurrentlyCommandInput {
  const corsOptions = previewHosts.map((host) => `--cors-origin http://${host}:${PREVIEW_PORT}`);
  return {
    name: 'server',
    command: `${PYTHON_PATH} -m dev.server --port ${API_PORT} ${corsOptions.join(' ')}`,
    env: { PYTHONPATH: 'server' },
  };
}

const networkHost = getNetworkHost();
const commands: ConcurrentlyCommandInput[] = [
  { name: 'phone', command: 'npm run --silent dev:phone' },
  { name: 'preview', command: 'npm run --silent dev:preview' },
];

console.log(`Preview          http://localhost:${PREVIEW_PORT}`);
console.log(`Metro for phones http://${networkHost}:${METRO_PORT}`);
if (existsSync(PYTHON_PATH)) {
  console.log(`API              http://${networkHost}:${API_PORT}`);
  commands.push(buildServerCommand(['localhost', '127.0.0.1', networkHost]));
} else {
  console.error(
    `The API did not start, because server/.venv is missing. The notebook works without the API. To install it, run:\n  ${INSTALL_COMMAND}`,
  );
}

concurrently(commands, { prefix: 'name', prefixColors: ['auto'] }).result.catch(() => {
  // concurrently has already logged the exit code of each command.
  process.exitCode = 1;
});
