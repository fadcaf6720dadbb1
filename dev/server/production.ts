import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {loadConfig, runBuild} from 'metro';
import {HOST, METRO_CONFIG, serveFiles} from './files';

export interface Served {
  url: string;
  close(): void;
}

/** Builds an entry for production and serves it on a free port, for browser tests and benchmarks. */
export async function serveProduction(entry: string): Promise<Served> {
  const config = await loadConfig({config: METRO_CONFIG});
  const {code} = await runBuild(
    {...config, reporter: {update: () => {}}},
    {entry, platform: 'web', dev: false, minify: false},
  );
  const server = createServer((request, response) =>
    serveFiles(request, response, () =>
      request.url?.includes('.bundle')
        ? response
            .writeHead(200, {'Content-Type': 'text/javascript; charset=utf-8'})
            .end(code)
        : response.writeHead(404).end(),
    ),
  ).listen(0, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
