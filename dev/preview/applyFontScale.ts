import type { ReactElement, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactElement;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Simulates the phone's text size setting, which react-native-web ignores. */
export function applyFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
