import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow } from '@/components/ui';
import { showToast } from '@/utils/toast';

import { EducationEntryFields } from './EducationEntryFields';
import { EMPTY_EDUCATION } from './formValues';
import { PROFILE_LIMITS } from './sectionSchemas';
import type { SectionFieldsProps } from './useProfileForm';

export function EducationFields({ control }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'education' });
  const entries = useWatch({ control, name: 'education' });

  function removeEntry(index: number): void {
    const entry = entries[index];
    remove(index);
    if (!entry?.institution) return;
    showToast({
      message: t('education.removed'),
      action: { label: t('common:actions.undo'), onPress: () => insert(index, entry) },
    });
  }

  return (
    <>
      {fields.length === 0 && (
        <Card padding="rows">
          <ListRow icon="school" title={t('education.none')} subtitle={t('education.noneHint')} />
        </Card>
      )}
      {fields.map(({ id }, index) => (
        <EducationEntryFields
          key={id}
          control={control}
          index={index}
          onRemove={() => removeEntry(index)}
        />
      ))}
      {fields.length < PROFILE_LIMITS.education.maxItems && (
        <Button
          variant="tonal"
          icon="add"
          label={t('education.add')}
          onPress={() => append(EMPTY_EDUCATION)}
        />
      )}
    </>
  );
}
