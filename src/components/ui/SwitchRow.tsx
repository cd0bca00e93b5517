import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch } from './Switch';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Switch value={value} />}
    />
  );
}
