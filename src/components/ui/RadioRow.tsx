import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          size={22}
          color={isSelected ? 'accent' : 'controlOutline'}
        />
      }
    />
  );
}
