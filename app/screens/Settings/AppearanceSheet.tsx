import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, Sheet, SheetBody, type SheetControlProps } from '@/components';
import {
  type Appearance,
  selectAppearance,
  setAppearance,
  useAppDispatch,
  useAppSelector,
} from '@/store';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);

  return (
    <Sheet {...sheetProps} title={t('settings.appearance')} caption={t('settings.appearanceHint')}>
      <SheetBody>
        <SegmentedControl
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={(value) => dispatch(setAppearance(value))}
        />
      </SheetBody>
    </Sheet>
  );
}
