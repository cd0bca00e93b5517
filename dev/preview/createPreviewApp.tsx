import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ComponentType, ReactElement } from 'react';
import { Appearance, I18nManager, TextInput, View } from 'react-native';

import { createApp } from '@/createApp';

import { applyFontScale } from './applyFontScale';
import { measureScrollFromLeft } from './measureScrollFromLeft';
import { previewDirection } from './previewLayoutDirection';
import { previewServices } from './previewServices';

export function createPreviewApp(): ComponentType {
  // The sign-in popup only passes the redirect URL back to its opener.
  if (maybeCompleteAuthSession().type === 'success') return () => null;

  // react-native-web's I18nManager always reports left-to-right; its layout follows a `dir` prop.
  const isRTL = previewDirection === 'rtl';
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
  document.documentElement.dir = previewDirection;
  if (isRTL) measureScrollFromLeft();
  const rootProps = { dir: previewDirection, style: { flex: 1 } };

  // The bottom sheet's input calls this function, which react-native-web has under its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A browser has no system views to recolour, and react-native-web lacks this function.
  Object.assign(Appearance, { setColorScheme: () => undefined });

  // A multiline input grows with its text on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');

  const fontScale = localStorage.getItem('dareecha.dev.fontScale');
  if (fontScale) applyFontScale(Number(fontScale));

  const App = createApp(previewServices);
  return function PreviewApp(): ReactElement {
    return (
      <View {...rootProps}>
        <App />
      </View>
    );
  };
}
