import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { brandColors } from '@/constants/theme';
import { splitPublicCode } from '@/utils/publicCodes';

interface IdCodeProps {
  publicCode: string;
  isStacked?: boolean;
}

/** The code on an ID card. A screen reader spells it out. */
export function IdCode({ publicCode, isStacked = false }: IdCodeProps): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <View accessible aria-label={`${t('card.code')}: ${Array.from(publicCode).join(' ')}`}>
      <Text variant="caption" tint={brandColors.white}>
        {t('card.code')}
      </Text>
      <Text
        variant={isStacked ? 'display' : 'title'}
        tint={brandColors.white}
        isLeftToRight
        testID="public-code"
        style={styles.code}
      >
        {splitPublicCode(publicCode).join(isStacked ? '\n' : ' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
});
