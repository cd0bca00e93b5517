import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** An error line that is announced to screen readers when it appears or changes. */
export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="error" size={15} color="danger" />
      </View>
      <Text variant="secondary" weight="semibold" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 3 },
});
