import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a build on a free local port until the process ends, and gives its address. */
export async function serve(folder) {
  const server = createServer(sirv(folder)).listen(0, 'localhost').unref();
  await once(server, 'listening');
  return `http://localhost:${server.address().port}`;
}
