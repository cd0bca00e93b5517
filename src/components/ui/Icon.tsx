import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement, ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useLayoutDirection } from '@/hooks/language/useLanguage';
import { useTheme } from '@/hooks/theme/useTheme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

// An array, because tsc takes over a minute to check a Set of this large union.
const DIRECTIONAL_ICONS: readonly IconName[] = [
  'arrow-back',
  'arrow-forward',
  'chevron-left',
  'chevron-right',
  'login',
  'logout',
  'open-in-new',
  'redo',
  'send',
  'sort',
  'undo',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A theme colour that has no `ColorName`; overrides `color`. */
  tint?: string;
  /** Defaults to true for arrows and chevrons in a right-to-left layout. */
  isMirrored?: boolean;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({
  name,
  size = 24,
  color = 'text',
  tint,
  isMirrored,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const shouldMirror = isMirrored ?? (isRightToLeft && DIRECTIONAL_ICONS.includes(name));

  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
      style={shouldMirror && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
