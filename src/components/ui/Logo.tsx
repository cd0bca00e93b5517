import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { brandColors } from '@/constants/theme';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={brandColors.teal} />
        <Path d="M12 39V23c0-7 6-11 12-15 6 4 12 8 12 15v16z" fill={brandColors.white} />
        <Circle cx={27.5} cy={23.5} r={4.2} fill={brandColors.sun} />
        <Path d="M12 39v-4l8-9 6 7 3.5-3.5L36 36v3z" fill={brandColors.mountain} />
      </Svg>
    </View>
  );
}
