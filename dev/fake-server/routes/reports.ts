import { Router } from 'express';

import type { GetReportApiArg, Report } from '@/api/generated';

import { HttpError } from '../errors';
import type { FakeServerState } from '../state';

function matchesSelection(report: Report, { period, date }: GetReportApiArg): boolean {
  const containsDate = date ? report.startDate <= date && date <= report.endDate : !report.nextDate;
  return report.period === period && containsDate;
}

export function createReportsRouter(state: FakeServerState): Router {
  return Router().get('/reports', (request, response) => {
    const selection = request.query as GetReportApiArg;
    const report = state.reports.find((candidate) => matchesSelection(candidate, selection));
    if (!report) {
      throw new HttpError(422, { code: 'validationFailed', message: 'Choose another date' });
    }
    response.json(report);
  });
}
