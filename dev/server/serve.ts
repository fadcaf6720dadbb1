import {loadConfig, runServer} from 'metro';
import {HOST, METRO_CONFIG, serveFiles} from './files';

async function serve(port: number): Promise<void> {
  await runServer(await loadConfig({config: METRO_CONFIG, port}), {
    host: HOST,
    unstable_extraMiddleware: [serveFiles],
  });
  console.log(`Fanous is at http://${HOST}:${port}`);
}

serve(Number(process.env.PORT ?? 8081));
