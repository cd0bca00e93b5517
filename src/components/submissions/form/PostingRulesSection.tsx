import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FormCheckbox, Icon, SectionCard, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOpenPolicyPage } from '@/hooks/auth/useOpenPolicyPage';

import type { SectionProps } from './SectionProps';

const RULES = [
  { name: 'real', icon: 'verified' },
  { name: 'payment', icon: 'money-off' },
  { name: 'identity', icon: 'lock' },
] as const;

export function PostingRulesSection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation('submit');
  const openPolicyPage = useOpenPolicyPage();

  return (
    <SectionCard title={t('sections.rules')} description={t('rules.summary')}>
      {RULES.map(({ name, icon }) => (
        <View key={name} style={styles.rule}>
          <Icon name={icon} size={20} color="accent" />
          <Text variant="secondary" style={styles.ruleText}>
            {t(`rules.${name}`)}
          </Text>
        </View>
      ))}
      <Button
        variant="tonal"
        size="small"
        trailingIcon="open-in-new"
        label={t('rules.read')}
        onPress={() => openPolicyPage('posting-rules')}
      />
      <FormCheckbox control={control} name="acceptsPostingRules" label={t('rules.accept')} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: spacing.sm },
  ruleText: { flex: 1 },
});
