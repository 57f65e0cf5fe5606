import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  getISODay,
  parseISO,
  startOfMonth,
} from 'date-fns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Column, IconButton, Row, Text, Touchable } from '@/components';
import { useAppTheme } from '@/config';
import type { CalendarProps } from '@/services';

const CELL_SIZE = 40;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Imitates the iOS calendar. Each day is a button with a label such as "5 January 2026". */
export function FakeCalendar({
  date,
  minimumDate,
  maximumDate,
  onSelect,
}: CalendarProps): ReactElement {
  const { colors } = useAppTheme();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(date)));

  function renderDay(day: Date): ReactElement {
    const dayDate = format(day, 'yyyy-MM-dd');
    const isSelected = dayDate === date;
    return (
      <Touchable
        key={dayDate}
        aria-label={format(day, 'd MMMM yyyy')}
        disabled={dayDate < (minimumDate ?? dayDate) || dayDate > (maximumDate ?? dayDate)}
        onPress={() => onSelect(dayDate)}
        style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
      >
        <Text color={isSelected ? 'onPrimary' : 'text'}>{day.getDate()}</Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm" style={styles.calendar}>
      <Row gap="sm">
        <Column fill>
          <Text variant="bodyBold">{format(month, 'MMMM yyyy')}</Text>
        </Column>
        <IconButton
          icon="chevron-left"
          label="Earlier month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Later month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Caption key={weekday} align="center" style={styles.weekday}>
            {weekday}
          </Caption>
        ))}
        <View style={{ width: (getISODay(month) - 1) * CELL_SIZE }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  calendar: { width: 7 * CELL_SIZE, height: 8 * CELL_SIZE },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: CELL_SIZE, height: 24 },
  day: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    borderRadius: CELL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
