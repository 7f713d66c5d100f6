import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useLook, usePalette } from './theme';

export interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column alignSelf="center" width="100%" maxWidth={400} paddingHorizontal="$l" paddingVertical="$xxl" gap="$m">
      <Column alignSelf="center" backgroundColor="$enamel" borderRadius="$l" padding="$xs">
        <Column borderColor="$brass" borderWidth={1} borderRadius="$s" padding="$l">
          <Icon glyph={icon} colour="onEnamel" size={40} />
        </Column>
      </Column>
      <Text kind="title" align="center">
        {title}
      </Text>
      {!!message && (
        <Text colour="muted" align="center">
          {message}
        </Text>
      )}
      <Column gap="$s" paddingTop="$s">
        {children}
      </Column>
    </Column>
  );
}

export function Loading(): ReactElement {
  return (
    <Column flex={1} justifyContent="center" padding="$xxl" backgroundColor="$ground">
      <ActivityIndicator aria-label={useLook().words.loading} size="large" color={usePalette().accent} />
    </Column>
  );
}
