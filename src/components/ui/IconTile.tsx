import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorPair, Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  colorPair?: ColorPair;
}

export function IconTile({
  icon,
  size = 38,
  tone = 'info',
  colorPair,
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, background } = colorPair ?? tones[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: background,
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.52)} tint={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
