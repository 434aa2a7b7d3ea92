import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Tries until `attempt` gives something truthy without throwing. */
export async function until(what, attempt) {
  const deadline = Date.now() + PATIENCE_MS;
  let cause;
  while (Date.now() < deadline) {
    const result = await attempt().catch((error) => void (cause = error));
    if (result) return result;
    await sleep(100);
  }
  throw new Error(`Gave up waiting for ${what}`, { cause });
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs `work` with a function that sends commands to a new WebKit session, then ends the driver and its browser. */
export async function withWebKit(work) {
  const port = await freePort();
  // In a process group of its own, so that the browser can be ended with it.
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { detached: true, stdio: 'ignore' });
  await once(driver, 'spawn').catch((cause) => {
    throw new Error("Install Debian's webkit2gtk-driver, xvfb, xauth and dbus-x11", { cause });
  });
  process.once('exit', () => driver.exitCode === null && process.kill(-driver.pid));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  driver.unref();

  async function send(method, path, body) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(2 * PATIENCE_MS),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${method} ${path}: ${value.error} ${value.message}`);
    return value;
  }

  await until('the driver', () => send('GET', '/status'));
  const { sessionId } = await send('POST', '/session', { capabilities: {} });
  try {
    await work((method, path, body) => send(method, `/session/${sessionId}${path}`, body));
  } finally {
    await send('DELETE', `/session/${sessionId}`).catch(() => undefined);
  }
}
