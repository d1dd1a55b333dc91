import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

export const MODERATOR_EMAIL = 'moderator@example.com';

const READY_LINE_PREFIX = 'Listening at ';
const CODE_TIMEOUT_MS = 30_000;
const CODE_POLL_INTERVAL_MS = 50;

export interface TestServerOptions {
  /** Defaults to a free port. */
  port?: number;
  corsOrigin?: string;
  withSamplePosts?: boolean;
}

export interface TestServer {
  url: string;
  readCode: (email: string) => Promise<string>;
  stop: () => Promise<void>;
}

/** Waits for the sign-in code sent to `email`, and deletes its file so that it is read once. */
async function readSignInCode(codeDirectory: string, email: string): Promise<string> {
  const codePath = path.join(codeDirectory, email.trim().toLowerCase());
  for (let elapsedMs = 0; !existsSync(codePath); elapsedMs += CODE_POLL_INTERVAL_MS) {
    if (elapsedMs >= CODE_TIMEOUT_MS) {
      throw new Error(`no sign-in code for ${email} within ${String(CODE_TIMEOUT_MS)} ms`);
    }
    await sleep(CODE_POLL_INTERVAL_MS);
  }
  const code = await readFile(codePath, 'utf8');
  await rm(codePath);
  return code;
}

async function readServerUrl(stdout: Readable): Promise<string> {
  for await (const line of createInterface({ input: stdout })) {
    if (line.startsWith(READY_LINE_PREFIX)) return line.slice(READY_LINE_PREFIX.length);
  }
  throw new Error('dev.server.temporary exited during startup; see its stderr');
}

/** Starts the real API and worker with a temporary database. Call from the repository root. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const codeDirectory = await mkdtemp(path.join(tmpdir(), 'wareboard-codes-'));
  const serverArguments = ['-m', 'dev.server.temporary', '--code-directory', codeDirectory];
  if (options.port) serverArguments.push('--port', String(options.port));
  if (options.corsOrigin) serverArguments.push('--cors-origin', options.corsOrigin);
  if (options.withSamplePosts) serverArguments.push('--sample-posts');

  const child = spawn('server/.venv/bin/python', serverArguments, {
    env: { ...process.env, PYTHONPATH: 'server' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(child, 'spawn');
  const exitEvent = once(child, 'exit');

  return {
    url: await readServerUrl(child.stdout),
    readCode: (email) => readSignInCode(codeDirectory, email),
    stop: async () => {
      child.kill('SIGTERM');
      await exitEvent;
      await rm(codeDirectory, { recursive: true, force: true });
    },
  };
}
