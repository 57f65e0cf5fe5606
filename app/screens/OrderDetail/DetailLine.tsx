import type { ReactElement } from 'react';

import { Column, Icon, type IconName, Row, Text } from '@/components';

interface DetailLineProps {
  icon: IconName;
  text: string;
}

export function DetailLine({ icon, text }: DetailLineProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} color="secondaryText" />
      <Column fill>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}
