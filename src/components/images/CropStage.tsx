import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { brandColors, spacing } from '@/constants/theme';
import {
  getCropWidth,
  moveFraming,
  zoomFraming,
  type CropBounds,
  type Framing,
} from '@/hooks/images/cropGeometry';

interface CropStageProps {
  uri: string;
  bounds: CropBounds;
  framing: SharedValue<Framing>;
}

/** The image under a fixed frame. Dragging moves it and pinching scales it. */
export function CropStage({ uri, bounds, framing }: CropStageProps): ReactElement {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const frameWidth = Math.max(
    1,
    Math.min(stage.width - 2 * spacing.lg, (stage.height - 2 * spacing.lg) * bounds.aspectRatio),
  );
  const pointsPerPixel = frameWidth / getCropWidth(bounds, 1);
  const imageSize = {
    width: bounds.width * pointsPerPixel,
    height: bounds.height * pointsPerPixel,
  };

  const pan = Gesture.Pan()
    .withTestId('crop-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const offset = { x: -changeX / frameWidth, y: -changeY / frameWidth };
      framing.set(moveFraming(bounds, framing.get(), offset));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    framing.set(zoomFraming(bounds, framing.get(), scaleChange));
  });
  const imageStyle = useAnimatedStyle(() => {
    const { centerX, centerY, zoom } = framing.get();
    return {
      transform: [
        { scale: zoom },
        { translateX: (bounds.width / 2 - centerX) * pointsPerPixel },
        { translateY: (bounds.height / 2 - centerY) * pointsPerPixel },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        collapsable={false}
        style={styles.stage}
        onLayout={(event) => setStage(event.nativeEvent.layout)}
      >
        <Animated.View style={[styles.image, imageSize, imageStyle]}>
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <View style={StyleSheet.absoluteFill}>
          <View style={styles.scrim} />
          <View style={styles.frameRow}>
            <View style={styles.scrim} />
            <View style={[styles.frame, { width: frameWidth, aspectRatio: bounds.aspectRatio }]} />
            <View style={styles.scrim} />
          </View>
          <View style={styles.scrim} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: brandColors.black,
  },
  // The server flattens transparency over white.
  image: { position: 'absolute', backgroundColor: brandColors.white },
  scrim: { flex: 1, backgroundColor: brandColors.scrim },
  frameRow: { flexDirection: 'row' },
  frame: { borderWidth: 2, borderColor: brandColors.white },
});
