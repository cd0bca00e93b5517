import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EducationLevelSchema } from '@/api/generated/schemas.gen';
import { FormOptionField, FormTextField, IconButton, SectionCard, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import type { SectionFieldsProps } from './useProfileForm';

interface EducationEntryFieldsProps extends SectionFieldsProps {
  index: number;
  onRemove: () => void;
}

export function EducationEntryFields({
  control,
  index,
  onRemove,
}: EducationEntryFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const position = index + 1;

  return (
    <SectionCard
      title={t('education.entry', { position })}
      trailing={
        <IconButton
          icon="delete-outline"
          color="danger"
          label={t('education.remove', { position })}
          onPress={onRemove}
        />
      }
    >
      <FormTextField
        control={control}
        name={`education.${index}.institution`}
        label={t('education.institution')}
        autoCapitalize="words"
      />
      <FormOptionField
        control={control}
        name={`education.${index}.level`}
        label={t('education.level')}
        options={EducationLevelSchema.enum.map((level) => ({
          value: level,
          label: t(`educationLevels.${level}`),
        }))}
      />
      <FormTextField
        control={control}
        name={`education.${index}.field`}
        label={t('education.field')}
        isOptional
        autoCapitalize="words"
      />
      <View style={styles.years}>
        {(['startYear', 'endYear'] as const).map((name) => (
          <View key={name} style={styles.year}>
            <FormTextField
              control={control}
              name={`education.${index}.${name}`}
              label={t(`education.${name}`)}
              keyboardType="number-pad"
              isLeftToRight
            />
          </View>
        ))}
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('education.endYearHint')}
      </Text>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', gap: spacing.md },
  year: { flex: 1 },
});
