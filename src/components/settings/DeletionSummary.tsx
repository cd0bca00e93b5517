import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, Notice } from '@/components/ui';

import { SettingsSection } from './SettingsSection';

const DELETED_ITEMS = [
  { name: 'profile', icon: 'badge' },
  { name: 'saved', icon: 'bookmark' },
  { name: 'memberships', icon: 'apartment' },
] as const;

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });

  return (
    <>
      <Notice tone="danger" title={t('warningTitle')} message={t('warning')} />
      <SettingsSection title={t('deletedTitle')}>
        <Card padding="rows">
          {DELETED_ITEMS.map(({ name, icon }, index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <ListRow
                icon={icon}
                tone="neutral"
                title={t(`items.${name}.title`)}
                subtitle={t(`items.${name}.detail`)}
              />
            </Fragment>
          ))}
        </Card>
      </SettingsSection>
      <SettingsSection title={t('keptTitle')}>
        <Card padding="rows">
          <ListRow
            icon="campaign"
            title={t('items.submissions.title')}
            subtitle={t('items.submissions.detail')}
          />
        </Card>
      </SettingsSection>
    </>
  );
}
