import type { ReactElement } from 'react';

import { Column, Icon, type IconName, Row, Text } from '@/components';

interface DetailLineProps {
  icon: IconName;
  text: string;
  trailingIcon?: IconName;
}

export function DetailLine({ icon, text, trailingIcon }: DetailLineProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} color="secondaryText" />
      <Column fill>
        <Text>{text}</Text>
      </Column>
      {trailingIcon && <Icon name={trailingIcon} color="primary" />}
    </Row>
  );
}
