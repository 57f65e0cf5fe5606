import type { Page } from '@playwright/test';
import { format, subMonths } from 'date-fns';

import { getButton, getText } from '../support/actions';
import { openReport, openReportAt, type PeriodName } from '../support/reportActions';
import { captureDemoScreen } from './captureScreen';

async function openPreviousReport(page: Page, period: PeriodName): Promise<void> {
  await openReport(page, period);
  await getButton(page, 'Previous period').click();
  await getButton(page, 'Back to today').waitFor();
}

captureDemoScreen('reports-day', (page) => openReport(page, 'Day'));

captureDemoScreen('reports-week', async (page) => {
  await openPreviousReport(page, 'Week');
  await getButton(page, /· \d+ orders$/)
    .first()
    .click();
});

captureDemoScreen('reports-month', (page) => openPreviousReport(page, 'Month'));

captureDemoScreen('reports-bottom', async (page) => {
  await openReport(page, 'Month');
  await getText(page, /^Payments count on/).scrollIntoViewIfNeeded();
});

captureDemoScreen('reports-empty', (page) =>
  openReportAt(page, 'Day', format(subMonths(new Date(), 4), 'yyyy-MM-dd')),
);

captureDemoScreen('reports-export-sheet', async (page) => {
  await openReport(page, 'Month');
  await getButton(page, 'Export').click();
});
