import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/config';

import { IconButton } from '../IconButton';
import { Row } from '../Layout';

interface StepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (step: -1 | 1) => void;
  buttonColor?: ColorName;
  /** The value, shown between the buttons. */
  children: ReactNode;
}

export function Stepper({
  decreaseLabel,
  increaseLabel,
  onStep,
  buttonColor,
  children,
}: StepperProps): ReactElement {
  return (
    <Row gap="xs" style={styles.stepper}>
      <IconButton
        icon="minus"
        label={decreaseLabel}
        backgroundColor={buttonColor}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="plus"
        label={increaseLabel}
        backgroundColor={buttonColor}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'center' },
});
