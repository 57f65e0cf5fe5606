import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Report } from '@/api';
import { Caption, DatePicker, Icon, IconButton, Row, Text, Touchable } from '@/components';
import { sizes, useAppTheme } from '@/config';
import { useFormatter, useNow } from '@/store';
import type { ShopDate } from '@/utils/dates';

import { formatPeriodAge, formatPeriodTitle } from './periodLabels';

interface PeriodStepperProps {
  report: Report;
  isLoading: boolean;
  /** Called without a date for the present period. */
  onSelect: (date?: ShopDate) => void;
}

export function PeriodStepper({ report, isLoading, onSelect }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const today = formatter.getShopDate(useNow());
  const [isPicking, setIsPicking] = useState(false);
  const { previousDate, nextDate } = report;

  function pickDate(date: ShopDate): void {
    setIsPicking(false);
    onSelect(date);
  }

  return (
    <>
      <Row gap="xxs">
        <IconButton
          icon="chevron-left"
          label={t('reports.previous')}
          onPress={() => onSelect(previousDate)}
        />
        <Touchable
          accessibilityHint={t('reports.pickDate')}
          onPress={() => setIsPicking(true)}
          style={styles.title}
        >
          <Row gap="xxs">
            <Text variant="bodyBold" align="center" style={styles.titleText}>
              {formatPeriodTitle(report, today, formatter)}
            </Text>
            <View style={styles.titleIcon}>
              {isLoading ? (
                <ActivityIndicator color={colors.primary} />
              ) : (
                <Icon name="calendar-blank-outline" size={16} />
              )}
            </View>
          </Row>
          <Caption>{formatPeriodAge(report, today)}</Caption>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t('reports.next')}
          isDisabled={!nextDate}
          onPress={() => onSelect(nextDate ?? undefined)}
        />
      </Row>
      {isPicking && (
        <DatePicker
          title={t('reports.pickDate')}
          date={report.startDate}
          maximumDate={today}
          onSelect={pickDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  titleText: { flexShrink: 1 },
  titleIcon: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center' },
});
