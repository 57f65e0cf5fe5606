import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Caption, Text } from '../Text';

// Holds the caption's line while it loads, so that the content below does not jump.
const NO_BREAK_SPACE = '\u00a0';

interface HeaderProps {
  title: string;
  caption?: string;
  action?: ReactNode;
}

/** The header of a tab, or of another screen without a way back. */
export function LargeHeader({ title, caption, action }: HeaderProps): ReactElement {
  return (
    <Row>
      <Column fill>
        <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
        <Caption numberOfLines={2}>{caption ?? NO_BREAK_SPACE}</Caption>
      </Column>
      {action}
    </Row>
  );
}

export function BackHeader({ title, caption, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
        {caption ? <Caption numberOfLines={1}>{caption}</Caption> : null}
      </Column>
      {action}
    </Row>
  );
}
