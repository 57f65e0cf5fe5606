import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/config';

import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { Text } from '../Text';

interface EmptyStateProps {
  /** An icon name, or a picture. */
  illustration: IconName | ReactElement;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      {typeof illustration === 'string' ? (
        <IconTile icon={illustration} tone={tone} size={72} isRound />
      ) : (
        illustration
      )}
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  action: { minWidth: 220 },
});
