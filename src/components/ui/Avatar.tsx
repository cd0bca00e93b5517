import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type ColorPair } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';
import { getInitials } from '@/utils/initials';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
  shape?: 'rounded' | 'circle';
  colorPair?: ColorPair;
}

/** Shows the initials of `name` until `imageUrl` has loaded, and when it cannot load. */
export function Avatar({
  name,
  imageUrl,
  size = 44,
  shape = 'rounded',
  colorPair,
}: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, background } = colorPair ?? tones.info;
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const borderRadius = shape === 'circle' ? radius.round : size * 0.27;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      {(!imageUrl || loadedUrl !== imageUrl) && (
        <Text
          weight="bold"
          tint={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {imageUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          onLoad={() => setLoadedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
