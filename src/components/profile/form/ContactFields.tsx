import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, FormTextField, IconButton, SectionCard } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { PhoneField } from './PhoneField';
import { PROFILE_LIMITS } from './sectionSchemas';
import type { SectionFieldsProps } from './useProfileForm';

export function ContactFields({ control }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const { fields, append, remove } = useFieldArray({ control, name: 'socials' });

  return (
    <>
      <Card>
        <PhoneField control={control} />
      </Card>
      <SectionCard title={t('fields.socials')} description={t('links.hint')}>
        {fields.map(({ id }, index) => (
          <FormTextField
            key={id}
            control={control}
            name={`socials.${index}.url`}
            label={t('links.entry', { position: index + 1 })}
            placeholder="linkedin.com/in/name"
            isLeftToRight
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType="url"
            trailing={
              <IconButton
                icon="delete-outline"
                color="danger"
                label={t('links.remove', { position: index + 1 })}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            }
          />
        ))}
        {fields.length < PROFILE_LIMITS.socials.maxItems && (
          <Button
            variant="tonal"
            icon="add"
            label={t('links.add')}
            onPress={() => append({ url: '' })}
          />
        )}
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginEnd: -spacing.md },
});
