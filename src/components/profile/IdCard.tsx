import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { MyProfile } from '@/api/generated';
import { brandColors, radius, spacing } from '@/constants/theme';

import { IdCardFrame } from './IdCardFrame';
import { IdCode } from './IdCode';
import { useIsWindowNarrow } from './useIsWindowNarrow';

export function IdCard({ profile }: { profile: MyProfile }): ReactElement {
  const { t } = useTranslation('profile');
  const isWindowNarrow = useIsWindowNarrow();

  return (
    <IdCardFrame profile={profile.preview}>
      <View style={styles.row}>
        <View accessible role="img" aria-label={t('card.qrCode')} style={styles.qrCode}>
          <QRCode
            value={profile.shareUrl}
            size={isWindowNarrow ? 100 : 132}
            color={brandColors.qrCode}
            backgroundColor={brandColors.white}
          />
        </View>
        <IdCode publicCode={profile.publicCode} isStacked />
      </View>
    </IdCardFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  qrCode: { padding: spacing.md, borderRadius: radius.card, backgroundColor: brandColors.white },
});
