import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config';

import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';

/** A card of rows with a divider between each two. */
export function MenuCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  value,
  isDestructive,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
        <Column fill>
          <Text variant="bodyMedium" color={isDestructive ? 'error' : 'text'}>
            {label}
          </Text>
        </Column>
        {value ? <Caption>{value}</Caption> : null}
        {!isDestructive && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches across the card's gaps to the dividers.
  row: { marginVertical: -spacing.md, paddingVertical: spacing.lg },
});
