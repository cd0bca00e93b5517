import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ComponentType, ReactElement } from 'react';
import { I18nManager, TextInput, View } from 'react-native';

import { createApp } from '@/createApp';

import { previewDirection } from './previewLayoutDirection';
import { previewServices } from './previewServices';

export function createPreviewApp(): ComponentType {
  // The sign-in popup only passes the redirect URL back to its opener.
  if (maybeCompleteAuthSession().type === 'success') return () => null;

  // react-native-web's I18nManager always reports left-to-right; its layout follows a `dir` prop.
  const isRTL = previewDirection === 'rtl';
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
  document.documentElement.dir = previewDirection;
  const rootProps = { dir: previewDirection, style: { flex: 1 } };

  // The bottom sheet's input calls this function, which react-native-web has under its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  const App = createApp(previewServices);
  return function PreviewApp(): ReactElement {
    return (
      <View {...rootProps}>
        <App />
      </View>
    );
  };
}
