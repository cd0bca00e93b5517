import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinPrompt } from '@/components/pin/PinPrompt';
import { usePendingRevocations } from '@/hooks/auth/usePendingRevocations';
import { usePinPromptStore } from '@/stores/pinPrompt';
import { useSignInPromptStore } from '@/stores/signInPrompt';

import { SignInSheet } from './SignInSheet';

/** Shows the sign-in sheet and the PIN screen above `children` when they are requested. */
export function AuthHost({ children }: PropsWithChildren): ReactElement {
  const signInRequest = useSignInPromptStore((state) => state.request);
  const pinRequest = usePinPromptStore((state) => state.request);
  usePendingRevocations();

  return (
    <>
      {/* If this view were flattened, toggling aria-hidden would reparent the native screens. */}
      <View collapsable={false} aria-hidden={pinRequest !== null} style={styles.content}>
        {children}
      </View>
      {pinRequest && <PinPrompt purpose={pinRequest.purpose} />}
      {signInRequest && <SignInSheet {...signInRequest} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
