import { once } from 'node:events';
import { createServer, request } from 'node:http';

/** A proxy to a test's server. It answers by itself when `answer` gives a status, type and body. */
export async function startProxy(serverUrl, answer) {
  const proxy = createServer(async (incoming, outgoing) => {
    const [status, type, body] = (await answer(incoming)) || [];
    if (incoming.socket.destroyed) return;
    if (status) return void outgoing.writeHead(status, { 'content-type': type }).end(body);
    const { method, headers, url } = incoming;
    const onward = request(serverUrl + url, { method, headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
    );
    outgoing.on('close', () => outgoing.writableEnded || onward.destroy());
    incoming.pipe(onward.on('error', () => outgoing.destroy()));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop: () => proxy.close().closeAllConnections(),
  };
}
