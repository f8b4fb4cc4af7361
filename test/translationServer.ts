import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

type RouteHandler = (response: ServerResponse) => void;

export type TranslationServer = Awaited<
  ReturnType<typeof startTranslationServer>
>;

export function replyWithJson(body: unknown, statusCode = 200): RouteHandler {
  return response =>
    response
      .writeHead(statusCode, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
}

/** Listens on a free loopback port. A path without a handler in `routes` gets status 404. */
export async function startTranslationServer() {
  const routes: Record<string, RouteHandler> = {};
  const requests: { method?: string; url: string; body: unknown }[] = [];
  const server = createServer((request, response) => {
    const { method, url = '' } = request;
    void readText(request).then(json => {
      requests.push({ method, url, body: json ? JSON.parse(json) : undefined });
      const handleRoute =
        routes[url] ?? replyWithJson({ error: 'Not Found' }, 404);
      handleRoute(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    routes,
    requests,
    /** Resolves to the unanswered response of the next request to `path`. */
    waitForRequest: (path: string) =>
      new Promise<ServerResponse>(resolve => {
        routes[path] = resolve;
      }),
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
