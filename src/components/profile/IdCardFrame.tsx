import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { PublicProfile } from '@/api/generated';
import { Avatar, DiamondPattern, Icon, Logo, Text } from '@/components/ui';
import { brandColors, radius, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatHandle } from '@/utils/handles';
import { getCityName } from '@/utils/locations';

import { useIsWindowNarrow } from './useIsWindowNarrow';

const BAND_HEIGHT = 22;
const MAX_LARGE_HEADING_LENGTH = 16;
const AVATAR_COLORS = { foreground: brandColors.idCardStart, background: brandColors.white };

interface IdCardFrameProps {
  /** The card is shown to other people, so it accepts only the public profile. */
  profile: PublicProfile;
  children: ReactNode;
}

export function IdCardFrame({ profile, children }: IdCardFrameProps): ReactElement {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const isWindowNarrow = useIsWindowNarrow();
  const gradientId = useId().replace(/\W/g, '');
  const { displayName, handle, city } = profile;
  const isHeadingLong = (displayName ?? handle).length > MAX_LARGE_HEADING_LENGTH;

  return (
    <View testID="id-card" style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={brandColors.idCardStart} />
              <Stop offset="1" stopColor={brandColors.idCardEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.band}>
        <DiamondPattern color={brandColors.idCardPattern} opacity={1} tileSize={BAND_HEIGHT} />
      </View>
      <View style={styles.content}>
        <View style={styles.owner}>
          <Avatar name={displayName ?? handle} size={52} shape="circle" colorPair={AVATAR_COLORS} />
          <View style={styles.names}>
            <Text
              variant={isHeadingLong ? 'cardTitle' : 'title'}
              role="heading"
              tint={brandColors.white}
            >
              {displayName ?? formatHandle(handle)}
            </Text>
            <View style={styles.subtitle}>
              {displayName && (
                <Text variant="label" weight="regular" tint={brandColors.white}>
                  {formatHandle(handle)}
                </Text>
              )}
              {city && (
                <View style={styles.city}>
                  <Icon name="place" size={14} tint={brandColors.white} />
                  <Text variant="label" weight="regular" tint={brandColors.white}>
                    {getCityName(city, language)}
                  </Text>
                </View>
              )}
            </View>
          </View>
          {!isWindowNarrow && <Logo size={34} />}
        </View>
        {children}
      </View>
      <View style={styles.footer}>
        <View style={styles.footerShade} />
        <Text variant="caption" tint={brandColors.white}>
          {t('card.disclaimer')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet, overflow: 'hidden', backgroundColor: brandColors.idCardEnd },
  band: { height: BAND_HEIGHT, overflow: 'hidden', backgroundColor: brandColors.idCardBand },
  content: { gap: spacing.lg, padding: spacing.lg },
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  city: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footerShade: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: brandColors.black,
    opacity: 0.2,
  },
});
