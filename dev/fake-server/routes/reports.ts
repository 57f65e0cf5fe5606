import { Router } from 'express';

import type { ExportReportApiArg, GetReportApiArg, Report, ReportExport } from '@/api/generated';

import { HttpError } from '../errors';
import type { FakeServerState } from '../state';

function matchesSelection(report: Report, { period, date }: GetReportApiArg): boolean {
  const containsDate = date ? report.startDate <= date && date <= report.endDate : !report.nextDate;
  return report.period === period && containsDate;
}

export function createReportsRouter(state: FakeServerState): Router {
  return Router()
    .get('/reports', (request, response) => {
      const selection = request.query as GetReportApiArg;
      const report = state.reports.find((candidate) => matchesSelection(candidate, selection));
      if (!report) {
        throw new HttpError(422, { code: 'validationFailed', message: 'Choose another date' });
      }
      response.json(report);
    })
    .get('/reports/export', (request, response) => {
      const { kind, period } = request.query as ExportReportApiArg;
      response.json({ fileName: `${kind}-${period}.csv`, csv: 'Order\r\n' } satisfies ReportExport);
    });
}
