import { expect, type Page } from '@playwright/test';
import { format, parseISO } from 'date-fns';

import { getButton } from './actions';

const PRESENT_CAPTIONS = { Day: /Today$/, Week: /This week$/, Month: /This month$/ };

export type PeriodName = keyof typeof PRESENT_CAPTIONS;

async function pickPastDate(page: Page, date: Date): Promise<void> {
  const dayButton = getButton(page, format(date, 'd MMMM yyyy'));
  await getButton(page, 'Done').waitFor();
  while (!(await dayButton.isVisible())) {
    await getButton(page, 'Earlier month').click();
  }
  await dayButton.click();
  await getButton(page, 'Done').click();
}

export async function openReport(page: Page, period: PeriodName): Promise<void> {
  await getButton(page, /View reports/).click();
  await page.getByRole('radio', { name: period }).click();
  await expect(getButton(page, PRESENT_CAPTIONS[period])).toBeVisible();
}

export async function openReportAt(page: Page, period: PeriodName, date: string): Promise<void> {
  await openReport(page, period);
  await getButton(page, PRESENT_CAPTIONS[period]).click();
  await pickPastDate(page, parseISO(date));
  await expect(getButton(page, 'Back to today')).toBeVisible();
}
