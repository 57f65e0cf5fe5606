import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config';

import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Caption, Text } from '../Text';

interface ListItemProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  /** Ends the title's line, such as an amount. */
  titleAccessory?: ReactNode;
  /** Ends the caption's line, such as a badge. Drops below it on a narrow screen. */
  captionAccessory?: ReactNode;
  /** Stands beside both lines. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isEmphasized?: boolean;
  /** Limits the title and the caption. 0 shows all of both. */
  lineCount?: number;
}

/** The content of a row: a picture, a title over a caption, and values at the end. */
export function ListItem({ lineCount = 2, ...props }: ListItemProps): ReactElement {
  return (
    <Row>
      {props.leading}
      <Column fill>
        <Row gap="sm" align="flex-start">
          <Text
            variant={props.isEmphasized ? 'bodyBold' : 'bodyMedium'}
            numberOfLines={lineCount}
            style={styles.title}
          >
            {props.title}
          </Text>
          {props.titleAccessory}
        </Row>
        {props.caption ? (
          <Row gap="xs" style={styles.captionLine}>
            <Caption numberOfLines={lineCount} style={styles.caption}>
              {props.caption}
            </Caption>
            {props.captionAccessory}
          </Row>
        ) : null}
      </Column>
      {props.trailing ? (
        <Column align="flex-end" gap="xxs">
          {props.trailing}
        </Column>
      ) : null}
      {props.hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0 },
  captionLine: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  caption: { flexShrink: 1 },
});
