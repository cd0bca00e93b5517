import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Icon, ListRow } from '@/components/ui';
import { useOpenPolicyPage } from '@/hooks/auth/useOpenPolicyPage';

const LINKS = [
  { page: 'privacy', icon: 'privacy-tip' },
  { page: 'posting-rules', icon: 'rule' },
  { page: 'delete-account', icon: 'person-remove' },
] as const;

export function PolicyLinks(): ReactElement {
  const { t } = useTranslation('auth');
  const openPolicyPage = useOpenPolicyPage();

  return (
    <Card padding="rows">
      {LINKS.map(({ page, icon }, index) => (
        <Fragment key={page}>
          {index > 0 && <Divider />}
          <ListRow
            role="link"
            icon={icon}
            title={t(`pages.${page}`)}
            trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
            onPress={() => openPolicyPage(page)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
