import type { TFunction } from 'i18next';

import type { Category, ChangedField, Mode } from '@/api/generated';
import type { Language } from '@/constants/languages';
import { formatDate } from '@/utils/dateFormat';
import { getCityName } from '@/utils/locations';

type Translate = TFunction<['moderation', 'opportunity']>;

export function formatChangeLabel(field: ChangedField, t: Translate): string {
  switch (field) {
    case 'title':
    case 'organization':
    case 'category':
    case 'image':
    case 'criteria':
      return t(`changes.fields.${field}`);
    default:
      return t(`opportunity:fields.${field}`);
  }
}

export function formatChangeValue(
  field: ChangedField,
  value: string,
  t: Translate,
  language: Language,
): string {
  if (value === '') return value;
  switch (field) {
    case 'deadline':
    case 'startDate':
    case 'endDate':
      return formatDate(value, language);
    case 'city':
      return getCityName(value, language);
    case 'category':
      return t(`opportunity:categories.${value as Category}`);
    case 'mode':
      return t(`opportunity:modes.${value as Mode}`);
    default:
      return value;
  }
}
