import type { ReactElement } from 'react';

import { BlockSkeleton } from '@/components';
import { sizes } from '@/config';

import { CHART_HEIGHT } from './chart';

export function ReportSkeleton(): ReactElement {
  return (
    <BlockSkeleton
      rows={[
        { height: sizes.touchTarget },
        { height: CHART_HEIGHT + 78 },
        { height: 76, columnCount: 2 },
      ]}
    />
  );
}
