import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui';

// Five labels share one row, so they grow less than the user's text size, and not at all on a
// narrow phone.
const MAX_FONT_SCALE = 1.2;
const MIN_SCALABLE_WIDTH = 360;

interface TabBarLabelProps {
  label: string;
  isSelected?: boolean;
}

export function TabBarLabel({ label, isSelected = false }: TabBarLabelProps): ReactElement {
  const { width } = useWindowDimensions();

  return (
    <Text
      variant="tabLabel"
      weight={isSelected ? 'bold' : 'medium'}
      color={isSelected ? 'accent' : 'textSecondary'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={width < MIN_SCALABLE_WIDTH ? 1 : MAX_FONT_SCALE}
    >
      {label}
    </Text>
  );
}
