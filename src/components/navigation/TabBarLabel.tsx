import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

// Five labels share one row, so they grow less than the user's text size.
const MAX_FONT_SCALE = 1.2;

interface TabBarLabelProps {
  label: string;
  isSelected?: boolean;
}

export function TabBarLabel({ label, isSelected = false }: TabBarLabelProps): ReactElement {
  return (
    <Text
      variant="tabLabel"
      weight={isSelected ? 'bold' : 'medium'}
      color={isSelected ? 'accent' : 'textSecondary'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {label}
    </Text>
  );
}
