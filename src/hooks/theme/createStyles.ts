import { StyleSheet } from 'react-native';

import { themes, type Theme } from '@/constants/theme';

import { useTheme } from './useTheme';

/** Builds a style sheet once per colour scheme and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
