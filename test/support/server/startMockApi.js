import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts an HTTP server on loopback that records `requests` and sends the last set response. */
export async function startMockApi() {
  const requests = [];
  let sendResponse;
  const server = createServer((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    setResponse(status, body) {
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      sendResponse = (response) => response.writeHead(status).end(text);
    },
    dropConnections() {
      sendResponse = (response) => response.destroy();
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
