import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { brandColors } from '@/constants/theme';

const TILE_VIEWBOX_SIZE = 28;

interface DiamondPatternProps {
  color?: string;
  opacity?: number;
  tileSize?: number;
}

/** A pattern after Balochi embroidery. It fills its parent, which should clip its overflow. */
export function DiamondPattern({
  color = brandColors.white,
  opacity = 0.16,
  tileSize = 36,
}: DiamondPatternProps): ReactElement {
  const patternId = useId().replace(/\W/g, '');

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, { opacity }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
            <G transform={`scale(${tileSize / TILE_VIEWBOX_SIZE})`}>
              <Path d="M14 1 27 14 14 27 1 14z" fill="none" stroke={color} strokeWidth={1.2} />
              <Path
                d="M14 9l5 5-5 5-5-5zM0 0h3L0 3zM28 0h-3l3 3zM0 28h3l-3-3zM28 28h-3l3-3z"
                fill={color}
              />
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
