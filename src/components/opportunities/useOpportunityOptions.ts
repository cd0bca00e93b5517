import { useTranslation } from 'react-i18next';

import type { Category, Mode } from '@/api/generated';
import type { Option } from '@/components/ui';
import { CATEGORIES, CATEGORY_ICONS, MODE_ICONS, MODES } from '@/constants/opportunities';

export function useCategoryOptions(form: 'singular' | 'plural' = 'singular'): Option<Category>[] {
  const { t } = useTranslation('opportunity');
  return CATEGORIES.map((value) => ({
    value,
    label: t(form === 'plural' ? `categoriesPlural.${value}` : `categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}

export function useModeOptions(): Option<Mode>[] {
  const { t } = useTranslation('opportunity');
  return MODES.map((value) => ({ value, label: t(`modes.${value}`), icon: MODE_ICONS[value] }));
}
