import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';
import { WindowIllustration } from './WindowIllustration';

const SHORT_WINDOW_HEIGHT = 700;

type EmptyStateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** Further controls, below the actions. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <View style={[styles.container, isWindowShort && styles.compact]}>
      <WindowIllustration size={isWindowShort ? 80 : 168} icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.sm },
  labels: { maxWidth: 320, gap: spacing.sm },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.xs },
});
