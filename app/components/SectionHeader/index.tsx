import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/config';

import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TextButton, type TextButtonProps } from '../TextButton';

interface SectionHeaderProps {
  title: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Column fill>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Column>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin binds the title to the content below it.
  header: { minHeight: sizes.touchTarget, marginBottom: -8 },
});
