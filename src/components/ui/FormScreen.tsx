import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/constants/theme';

import { contentStyles } from './contentStyles';
import { FormScrollContext } from './FormScrollContext';
import { Screen, type ScreenProps } from './Screen';

// Leaves the focused field's error or hint visible above the footer.
const FIELD_MESSAGE_HEIGHT = 48;

type FormScreenProps = Omit<ScreenProps, 'onFooterLayout'>;

/** Keeps the focused field above the keyboard, and scrolls to a field that the form focuses. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const [footerHeight, setFooterHeight] = useState(0);

  function scrollToField(fieldView: View): void {
    if (contentRef.current) {
      fieldView.measureLayout(contentRef.current, (_x, y) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.lg), animated: !isMotionReduced });
      });
    }
  }

  return (
    <Screen
      header={header}
      footer={footer}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[contentStyles.margins, contentStyles.stack]}
        >
          <FormScrollContext value={scrollToField}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
