import { expect } from '@playwright/test';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Mail } from '../../dev/backend/mailSink';
import { getStackVariable } from './environment';

function getMailPath(recipient: string): string {
  return path.join(getStackVariable('E2E_DIRECTORY'), `${encodeURIComponent(recipient)}.json`);
}

/** Passes a mail from the sink, in Playwright's main process, to the workers. */
export function storeMail(mail: Mail): void {
  for (const mailPath of mail.recipients.map(getMailPath)) {
    // The rename keeps a worker from reading a partly written file.
    writeFileSync(`${mailPath}.tmp`, JSON.stringify(mail));
    renameSync(`${mailPath}.tmp`, mailPath);
  }
}

/** Waits until `recipient` has a mail, and returns the newest. */
export async function waitForMail(recipient: string): Promise<Mail> {
  const mailPath = getMailPath(recipient);
  await expect.poll(() => existsSync(mailPath), `a mail to ${recipient}`).toBe(true);
  return JSON.parse(readFileSync(mailPath, 'utf8')) as Mail;
}
