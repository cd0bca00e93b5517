import type { ReactElement } from 'react';

import type { Category } from '@/api/generated';
import { Avatar, IconTile } from '@/components/ui';
import { CATEGORIES } from '@/constants/opportunities';
import { useTheme } from '@/hooks/theme/useTheme';

interface OrganizationAvatarProps {
  /** Null for a community post. */
  organization: { name: string; logoUrl?: string | null } | null;
  /** Supplies the colours; without it they are derived from the name. */
  category?: Category;
  size?: number;
  isMuted?: boolean;
}

function getPaletteKey(name: string): Category {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return CATEGORIES[checksum % CATEGORIES.length] ?? CATEGORIES[0];
}

export function OrganizationAvatar({
  organization,
  category,
  size = 44,
  isMuted = false,
}: OrganizationAvatarProps): ReactElement {
  const { categories, tones } = useTheme();
  const colorPair = isMuted
    ? tones.neutral
    : categories[category ?? getPaletteKey(organization?.name ?? '')];

  if (!organization) return <IconTile icon="people" size={size} colorPair={colorPair} />;
  return (
    <Avatar
      name={organization.name}
      imageUrl={isMuted ? null : organization.logoUrl}
      size={size}
      colorPair={colorPair}
    />
  );
}
