import { useEffect, useState } from 'react';

import { api, type GetReportApiArg, type QueryState, type Report, type ReportPeriod } from '@/api';

interface ReportState {
  /** Stays the previous report until the next arrives. Titles are read from it, never from the selection. */
  report: Report | undefined;
  query: QueryState;
  period: ReportPeriod;
  isStepping: boolean;
  /** Why the selected report could not replace `report`. */
  steppingError: unknown;
  selectPeriod: (period: ReportPeriod) => void;
  /** Without a date, the server picks the present period. */
  selectReport: (selection: GetReportApiArg) => void;
}

export function useReport(): ReportState {
  const [selection, setSelection] = useState<GetReportApiArg>({ period: 'day' });
  const query = api.useGetReportQuery(selection);
  const prefetchReport = api.usePrefetch('getReport');
  const report = query.data;
  const isOutdated = report !== undefined && query.currentData === undefined;
  const steppingError = isOutdated ? query.error : undefined;

  useEffect(() => {
    if (report?.previousDate) {
      prefetchReport({ period: report.period, date: report.previousDate });
    }
  }, [prefetchReport, report?.period, report?.previousDate]);

  return {
    report,
    query,
    period: steppingError && report ? report.period : selection.period,
    isStepping: isOutdated && query.isFetching,
    steppingError,
    selectPeriod: (period) =>
      setSelection({ period, date: report?.nextDate ? selection.date : undefined }),
    selectReport: setSelection,
  };
}
