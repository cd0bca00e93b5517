import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_700Bold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

import type { FontWeight } from './theme';

export const fontSources = {
  NotoNaskhArabic_400Regular,
  NotoNaskhArabic_700Bold,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

type FamilyByWeight = Record<FontWeight, keyof typeof fontSources>;

/** Android cannot select a bundled face by `fontWeight`, so each weight is its own family. */
export const fontFamilies: Record<'latin' | 'arabic', FamilyByWeight> = {
  latin: {
    regular: 'PlusJakartaSans_400Regular',
    medium: 'PlusJakartaSans_500Medium',
    semibold: 'PlusJakartaSans_600SemiBold',
    bold: 'PlusJakartaSans_700Bold',
  },
  arabic: {
    regular: 'NotoNaskhArabic_400Regular',
    medium: 'NotoNaskhArabic_400Regular',
    semibold: 'NotoNaskhArabic_700Bold',
    bold: 'NotoNaskhArabic_700Bold',
  },
};
