import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
  readonly url: string;
  close(): Promise<void>;
}

/** Serves a folder on this machine only, as any plain static server would. Port 0 takes a free one. */
export async function serve(folder: string, port = 0, latencyMs = 0): Promise<StaticServer> {
  const send = sirv(folder, { dev: true });
  const server = createServer(
    latencyMs ? (request, response): void => void setTimeout(send, latencyMs, request, response) : send,
  );
  await new Promise<void>((resolve, reject) => server.once('error', reject).listen(port, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
