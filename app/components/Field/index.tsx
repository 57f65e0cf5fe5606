import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '../Announcement';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Caption, Text } from '../Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={17} color="error" />
      <Column fill>
        <Caption role="alert" color="error">
          {message}
        </Caption>
      </Column>
    </Row>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}
