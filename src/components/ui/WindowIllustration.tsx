import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { brandColors, radius, type Tone } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useTheme } from '@/hooks/theme/useTheme';

import { Icon, type IconName } from './Icon';

const WINDOW_PATH = 'M44 130V80c0-23 20-37 40-50 20 13 40 27 40 50v50z';

interface WindowIllustrationProps {
  size?: number;
  /** Shown in a disc beside the window, to tell one empty state from another. */
  icon?: IconName;
  tone?: Tone;
}

export function WindowIllustration({
  size = 168,
  icon,
  tone = 'info',
}: WindowIllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 168 168">
        <Circle cx={84} cy={84} r={84} fill={colors.accentMuted} />
        <Path d={WINDOW_PATH} fill={colors.surface} />
        <Circle cx={98} cy={82} r={12} fill={brandColors.sun} />
        <Path d="M44 130v-11l27-30 21 24 12-11 20 21v7z" fill={colors.primary} />
        <Path
          d={WINDOW_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d="M35 131h98" stroke={colors.accent} strokeWidth={5} strokeLinecap="round" />
      </Svg>
      {icon && (
        <View
          style={[
            styles.disc,
            {
              padding: size / 14,
              backgroundColor: tone === 'info' ? colors.surface : tones[tone].background,
            },
          ]}
        >
          <Icon name={icon} size={size / 7} tint={tones[tone].foreground} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  disc: {
    position: 'absolute',
    top: 0,
    end: 0,
    borderRadius: radius.round,
    boxShadow: shadows.card,
  },
}));
