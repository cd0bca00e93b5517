import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/navigation/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  backIcon?: 'arrow-back' | 'close';
  /** Defaults to popping the screen, or opening the feed when there is no history. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function StackHeader({
  title,
  backIcon = 'arrow-back',
  onBack,
  actions,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        label={t(backIcon === 'close' ? 'actions.close' : 'actions.back')}
        onPress={() => (onBack ?? goBack)()}
      />
      <View style={styles.title}>
        {title ? (
          <Text variant="cardTitle" role="heading" align="center" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
