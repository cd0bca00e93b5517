import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useLayoutDirection } from '@/hooks/language/useLanguage';
import { createStyles } from '@/hooks/theme/createStyles';

const PANEL_WIDTH = 96;
const REMOVAL_THRESHOLD = 80;

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/** A swipe towards the start edge removes. Screen readers need an action on the child instead. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isRightToLeft = useLayoutDirection() === 'rtl';

  const renderPanel = (): ReactElement => (
    <View aria-hidden style={styles.panel}>
      <View style={styles.backdrop} />
      <Icon name="delete-outline" color="onPrimary" />
      <Text variant="badge" color="onPrimary" align="center">
        {t('actions.remove')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      // Swipeable's sides are physical; they do not follow the layout direction.
      renderLeftActions={isRightToLeft ? renderPanel : undefined}
      renderRightActions={isRightToLeft ? undefined : renderPanel}
      leftThreshold={REMOVAL_THRESHOLD}
      rightThreshold={REMOVAL_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpen={() => {
        onRemove();
        // The list reuses this row for another entry.
        swipeableRef.current?.reset();
      }}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  // A pressed card is translucent and would show the panel.
  content: { borderRadius: radius.card, backgroundColor: colors.background },
  panel: { width: PANEL_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  // Extends under the card, so that its rounded corners show no gap.
  backdrop: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -2 * radius.card,
    end: 0,
    borderRadius: radius.card,
    backgroundColor: colors.destructive,
  },
}));
