import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { OpportunitySummary } from '@/api/generated';
import { IconButton } from '@/components/ui';
import { useSaveToggle } from '@/hooks/saved/useSaveToggle';

const COMPRESSED_SCALE = 0.75;
const COMPRESSION_DURATION_MS = 70;
const SPRING = { damping: 9, stiffness: 320, mass: 0.6 };

interface SaveButtonProps {
  opportunity: OpportunitySummary;
  variant?: 'plain' | 'outlined';
}

/** Holds its own subscription, so a save renders neither the card around it nor any other. */
export function SaveButton({ opportunity, variant }: SaveButtonProps): ReactElement {
  const { t } = useTranslation('saved');
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  // Reanimated skips both steps when the system asks for reduced motion.
  const { isSaved, toggleSaved } = useSaveToggle(opportunity, () =>
    scale.set(
      withSequence(
        withTiming(COMPRESSED_SCALE, { duration: COMPRESSION_DURATION_MS }),
        withSpring(1, SPRING),
      ),
    ),
  );

  return (
    <Animated.View style={animatedStyle}>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-border'}
        color={isSaved ? 'accent' : 'textSecondary'}
        variant={variant}
        label={t(isSaved ? 'button.unsave' : 'button.save', { title: opportunity.title })}
        aria-selected={isSaved}
        onPress={toggleSaved}
      />
    </Animated.View>
  );
}
