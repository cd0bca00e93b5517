import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListRow, Sheet } from '@/components/ui';

const MENU_ITEMS = [
  { href: '/moderation/history', icon: 'history', labelKey: 'history.title' },
  { href: '/moderation/suspensions', icon: 'block', labelKey: 'suspensions.title' },
  { href: '/moderation/announcement', icon: 'campaign', labelKey: 'menu.announcement' },
] as const;

export function ModerationMenu(): ReactElement {
  const { t } = useTranslation('moderation');
  const [isOpen, setIsOpen] = useState(false);

  function openItem(href: (typeof MENU_ITEMS)[number]['href']): void {
    setIsOpen(false);
    router.navigate(href);
  }

  return (
    <>
      <IconButton icon="more-vert" label={t('menu.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('menu.title')}>
        <View>
          {MENU_ITEMS.map(({ href, icon, labelKey }) => (
            <ListRow key={href} icon={icon} title={t(labelKey)} onPress={() => openItem(href)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
