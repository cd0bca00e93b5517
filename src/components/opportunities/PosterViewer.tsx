import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import { POSTER_OUTPUT } from '@/constants/images';
import { brandColors, radius, spacing } from '@/constants/theme';

import { usePosterZoom } from './usePosterZoom';

interface PosterViewerProps {
  title: string;
  imageUrl: string;
  /** Shown until `imageUrl` loads, and offline. */
  thumbnailUrl: string;
  onClose: () => void;
}

export function PosterViewer({
  title,
  imageUrl,
  thumbnailUrl,
  onClose,
}: PosterViewerProps): ReactElement {
  const { t } = useTranslation(['opportunity', 'common']);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(POSTER_OUTPUT.aspectRatio);
  const width = Math.min(windowSize.width, windowSize.height * aspectRatio);
  const posterSize = { width, height: width / aspectRatio };
  const { gesture, animatedStyle, isZoomed, toggleZoom } = usePosterZoom(posterSize, windowSize);

  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.screen}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[posterSize, animatedStyle]}>
              <Image
                accessible
                accessibilityLabel={t('poster.label', { title })}
                source={imageUrl}
                placeholder={thumbnailUrl}
                placeholderContentFit="contain"
                contentFit="contain"
                allowDownscaling={false}
                onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon="close"
            color="onPrimary"
            label={t('common:actions.close')}
            onPress={onClose}
            style={styles.button}
          />
          <IconButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            color="onPrimary"
            label={t(isZoomed ? 'poster.zoomOut' : 'poster.zoomIn')}
            onPress={() => toggleZoom()}
            style={styles.button}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brandColors.black },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: radius.round, backgroundColor: brandColors.idCardEnd },
});
