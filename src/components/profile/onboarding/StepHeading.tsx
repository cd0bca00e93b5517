import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface StepHeadingProps {
  title: string;
  description: string;
}

export function StepHeading({ title, description }: StepHeadingProps): ReactElement {
  // A change of step is not a navigation, so a screen reader would not announce it.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.heading}>
      <Text variant="screenTitle" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
