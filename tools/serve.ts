// Serves the built app. A browser keeps progress per address, so the port is fixed unless PORT says otherwise.
import { serve } from './static-server';

const port = Number(process.env['PORT'] ?? 8100);
try {
  console.log(`Teórica Moto is at ${(await serve('www', port)).url}`);
} catch (error) {
  console.error(`Cannot serve on port ${port} (${(error as Error).message}). Set PORT to another one.`);
  process.exitCode = 1;
}
