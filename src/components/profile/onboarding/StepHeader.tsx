import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackHeader, StepProgress } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { FINAL_STEP } from '@/hooks/profile/useMyProfile';

interface StepHeaderProps {
  step: number;
  /** Without it, the header's button closes onboarding. */
  onBack?: () => void;
}

export function StepHeader({ step, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <StackHeader
        title={t('step', { step, total: FINAL_STEP })}
        backIcon={onBack ? 'arrow-back' : 'close'}
        onBack={onBack}
      />
      <View style={styles.progress}>
        <StepProgress step={step} total={FINAL_STEP} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
