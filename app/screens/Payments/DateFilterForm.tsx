import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, DatePicker, MenuCard, MenuRow, SheetBody } from '@/components';
import { useFormatter } from '@/store';
import type { DateRange } from '@/utils/dateRange';
import type { ShopDate } from '@/utils/dates';

import { DATE_PRESETS, type DateFilter, getDateRange } from './dateFilter';

const BOUNDS = [
  { bound: 'from', icon: 'calendar-start-outline' },
  { bound: 'to', icon: 'calendar-end-outline' },
] as const;

interface DateFilterFormProps {
  filter: DateFilter;
  today: ShopDate;
  onSubmit: (filter: DateFilter) => void;
}

export function DateFilterForm({ filter, today, onSubmit }: DateFilterFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [range, setRange] = useState(getDateRange(filter, today) ?? { from: today, to: today });
  const [editedBound, setEditedBound] = useState<keyof DateRange>();

  function setBound(bound: keyof DateRange, date: ShopDate): void {
    const newRange = { ...range, [bound]: date };
    setRange(newRange.from <= newRange.to ? newRange : { from: date, to: date });
    setEditedBound(undefined);
  }

  return (
    <>
      <SheetBody
        footer={<Button label={t('paymentHistory.apply')} onPress={() => onSubmit(range)} />}
      >
        <ChipGroup
          isWrapping
          options={DATE_PRESETS.map((value) => ({
            value,
            label: t(`paymentHistory.presets.${value}`),
          }))}
          value={typeof filter === 'string' ? filter : undefined}
          onChange={onSubmit}
        />
        <MenuCard>
          {BOUNDS.map(({ bound, icon }) => (
            <MenuRow
              key={bound}
              icon={icon}
              label={t(`paymentHistory.${bound}`)}
              value={formatDate(range[bound], 'dayMonthYear')}
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </MenuCard>
      </SheetBody>
      {editedBound && (
        <DatePicker
          title={t(`paymentHistory.${editedBound}`)}
          date={range[editedBound]}
          maximumDate={today}
          onSelect={(date) => setBound(editedBound, date)}
          onCancel={() => setEditedBound(undefined)}
        />
      )}
    </>
  );
}
