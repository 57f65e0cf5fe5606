import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import logoImage from '@/assets/images/logo.png';
import { spacing } from '@/config';

import { Column, Row } from '../Layout';
import { ScrollScreen } from '../ScrollScreen';
import { Text } from '../Text';
import { TextButton, type TextButtonProps } from '../TextButton';

interface AuthLayoutProps {
  title: string;
  caption: string;
  children: ReactNode;
  /** The question and link at the foot that lead to another signed-out screen. */
  linkPrompt: string;
  link: TextButtonProps;
}

export function AuthLayout({
  title,
  caption,
  children,
  linkPrompt,
  link,
}: AuthLayoutProps): ReactElement {
  return (
    <ScrollScreen gap="md">
      <Column align="center" gap="xs" style={styles.brand}>
        <Image aria-hidden source={logoImage} style={styles.logo} />
        <Text role="heading" variant="largeTitle" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {caption}
        </Text>
      </Column>
      {children}
      <Row gap="xs" style={styles.linkRow}>
        <Text>{linkPrompt}</Text>
        <TextButton {...link} />
      </Row>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.xxl + spacing.xl, paddingBottom: spacing.md },
  logo: { width: 88, height: 88, marginBottom: spacing.md },
  linkRow: { marginTop: 'auto', justifyContent: 'center', flexWrap: 'wrap' },
});
