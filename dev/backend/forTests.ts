import { listen } from '../../apps/backend/src/http/listen';
import { createLog } from '../../apps/backend/src/log';
import { onShutdown } from '../../apps/backend/src/shutdown';
import { createThrowAwayDatabase } from './database';
import { createDevApp } from './devApp';
import { startDevServices } from './devServices';

/** The dev backend as a test run's child process: a free port and a throw-away database. */
async function main(): Promise<void> {
  const database = await createThrowAwayDatabase();
  const { services, mail, stop } = await startDevServices(database.url, createLog('error'));
  const server = await listen(createDevApp(services, mail), 0, '127.0.0.1');

  onShutdown(async () => {
    await server.close();
    await stop();
    await database.drop();
    process.exit();
  });
  // A test run that is killed leaves no process or database behind.
  process.on('disconnect', () => process.kill(process.pid));

  process.send?.({ apiUrl: `http://127.0.0.1:${server.port}`, databaseUrl: database.url });
}

void main();
