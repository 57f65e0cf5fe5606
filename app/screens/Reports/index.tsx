import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type ReportPeriod } from '@/api';
import {
  BackHeader,
  Banner,
  QueryFallback,
  Row,
  ScrollScreen,
  SegmentedControl,
  TextButton,
} from '@/components';

import { ExportButton } from './export';
import { MetricCards } from './MetricCards';
import { PaymentsByMethod } from './PaymentsByMethod';
import { PeriodStepper } from './PeriodStepper';
import { ReportSkeleton } from './ReportSkeleton';
import { RevenueCard } from './RevenueCard';
import { TopProducts } from './TopProducts';
import { useReport } from './useReport';

const PERIODS: ReportPeriod[] = ['day', 'week', 'month'];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { report, query, period, isStepping, steppingError, selectPeriod, selectReport } =
    useReport();

  return (
    <ScrollScreen
      query={query}
      header={
        <BackHeader
          title={t('reports.title')}
          action={
            report && (
              <Row gap="lg">
                {report.nextDate ? (
                  <TextButton
                    label={t('dates.today')}
                    accessibilityLabel={t('reports.backToToday')}
                    onPress={() => selectReport({ period: report.period })}
                  />
                ) : null}
                <ExportButton period={report.period} date={report.startDate} />
              </Row>
            )
          }
        />
      }
      toolbar={
        <>
          <SegmentedControl
            options={PERIODS.map((value) => ({ value, label: t(`reports.period.${value}`) }))}
            value={period}
            onChange={selectPeriod}
          />
          {report && (
            <PeriodStepper
              report={report}
              isLoading={isStepping}
              onSelect={(date) => selectReport({ period: report.period, date })}
            />
          )}
          {steppingError ? (
            <Banner
              message={getErrorMessage(steppingError)}
              action={{ label: t('common.retry'), onPress: query.refetch }}
            />
          ) : null}
        </>
      }
    >
      {report ? (
        <>
          <RevenueCard
            report={report}
            onOpenDay={(date) => selectReport({ period: 'day', date })}
          />
          <MetricCards report={report} />
          <TopProducts products={report.topProducts} />
          <PaymentsByMethod report={report} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ReportSkeleton />} />
      )}
    </ScrollScreen>
  );
}
