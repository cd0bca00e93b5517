import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api/generated';
import { Badge } from '@/components/ui';
import { CATEGORY_ICONS } from '@/constants/opportunities';
import { useTheme } from '@/hooks/theme/useTheme';

interface CategoryBadgeProps {
  category: Category;
  isMuted?: boolean;
}

export function CategoryBadge({ category, isMuted = false }: CategoryBadgeProps): ReactElement {
  const { t } = useTranslation('opportunity');
  const { categories } = useTheme();

  return (
    <Badge
      label={t(`categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      colorPair={isMuted ? undefined : categories[category]}
    />
  );
}
