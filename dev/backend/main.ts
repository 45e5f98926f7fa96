import { listen } from '../../apps/backend/src/http/listen';
import { createLog } from '../../apps/backend/src/log';
import { onShutdown } from '../../apps/backend/src/shutdown';
import { SAMPLE_EMAIL } from '../fakes/testLogin';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './database';
import { createDevApp } from './devApp';
import { startDevServices } from './devServices';
import { seedSample } from './seedSample';

async function main(): Promise<void> {
  await createDevDatabaseIfMissing();
  const { services, mail, stop } = await startDevServices(
    DEV_DATABASE_URL,
    createLog('warn'),
    (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  );
  await seedSample(services);

  const server = await listen(createDevApp(services, mail), Number(process.env.PORT ?? 4000));
  console.log(`API on http://localhost:${server.port}. The sample trainee is ${SAMPLE_EMAIL}`);

  onShutdown(async () => {
    await server.close();
    await stop();
  });
}

void main();
