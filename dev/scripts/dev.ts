import { concurrently } from 'concurrently';

import { DEV_DATABASE_URL, ROOT_DIRECTORY } from '../backend/config';
import { createDatabaseIfMissing } from '../backend/database';
import { type Mail, startMailSink } from '../backend/mailSink';
import { getServerEnvironment, prepareServerBinary, waitForPorts } from '../backend/server';
import { DEMO_CREDENTIALS } from '../demo/shop';
import { DEV_SERVER_SETTINGS, prepareDevDatabase } from './prepareDevDatabase';
import { runScript } from './runScript';

const SERVER_PORT = 8080;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

/** Runs the server, Metro and the preview until one of them exits, then stops the others. */
async function runProcesses(binaryPath: string, smtpUrl: string): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${binaryPath}"`,
        env: getServerEnvironment({ ...DEV_SERVER_SETTINGS, smtpUrl }, SERVER_PORT),
      },
      { name: 'metro', command: `npm run --silent start -- --port ${METRO_PORT}` },
      {
        name: 'preview',
        command: `npm run --silent preview -- --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
        env: { SERVER_URL: `http://127.0.0.1:${SERVER_PORT}` },
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );
  await result.catch(() => {
    throw new Error('a dev process failed: see its output above');
  });
}

async function printAddresses(): Promise<void> {
  await waitForPorts([SERVER_PORT, METRO_PORT, PREVIEW_PORT]);
  console.log(`
  Anjeer is running. Ctrl+C stops it.

  Preview     http://127.0.0.1:${PREVIEW_PORT}
  Server      http://127.0.0.1:${SERVER_PORT}
  Test login  ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
`);
}

function printMail({ recipients, subject, text }: Mail): void {
  console.log(`\n[mail] To: ${recipients.join(', ')}\n[mail] Subject: ${subject}\n\n${text}`);
}

runScript(async () => {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const binaryPath = await prepareServerBinary();
  await prepareDevDatabase(binaryPath);
  const mailSink = await startMailSink(printMail);
  await Promise.all([
    runProcesses(binaryPath, mailSink.url),
    printAddresses().catch(console.error),
  ]);
  await mailSink.stop();
});
