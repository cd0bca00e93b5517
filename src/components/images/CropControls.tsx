import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import {
  moveFraming,
  zoomFraming,
  type CropBounds,
  type Framing,
} from '@/hooks/images/cropGeometry';
import { useLayoutDirection } from '@/hooks/language/useLanguage';

const MOVE_STEP = 0.1;
const ZOOM_STEP = 1.25;

const MOVES = [
  { name: 'left', icon: 'west', offset: { x: -MOVE_STEP, y: 0 } },
  { name: 'up', icon: 'north', offset: { x: 0, y: -MOVE_STEP } },
  { name: 'down', icon: 'south', offset: { x: 0, y: MOVE_STEP } },
  { name: 'right', icon: 'east', offset: { x: MOVE_STEP, y: 0 } },
] as const;

const ZOOMS = [
  { name: 'zoomOut', icon: 'zoom-out', factor: 1 / ZOOM_STEP },
  { name: 'zoomIn', icon: 'zoom-in', factor: ZOOM_STEP },
] as const;

interface CropControlsProps {
  bounds: CropBounds;
  framing: SharedValue<Framing>;
}

/** Buttons that do what the gestures do. They keep their physical order in both directions. */
export function CropControls({ bounds, framing }: CropControlsProps): ReactElement {
  const { t } = useTranslation('images');
  const flexDirection = useLayoutDirection() === 'rtl' ? 'row-reverse' : 'row';

  return (
    <View style={[styles.row, { flexDirection }]}>
      {MOVES.map(({ name, icon, offset }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`crop.${name}`)}
          onPress={() => framing.set(moveFraming(bounds, framing.get(), offset))}
        />
      ))}
      {ZOOMS.map(({ name, icon, factor }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`crop.${name}`)}
          onPress={() => framing.set(zoomFraming(bounds, framing.get(), factor))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingBottom: spacing.xs },
});
