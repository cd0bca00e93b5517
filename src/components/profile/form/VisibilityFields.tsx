import { Fragment, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Notice, SwitchRow } from '@/components/ui';

import { DETAIL_ICONS, formatDetail } from '../profileDetails';
import { VISIBILITY_FIELDS } from '../visibility';
import { toProfileInput } from './formValues';
import type { SectionFieldsProps } from './useProfileForm';

export function VisibilityFields({ control }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const {
    field: { value: visibility, onChange },
  } = useController({ control, name: 'visibility' });
  const details = useWatch({ control, compute: toProfileInput });

  return (
    <>
      <Card padding="rows">
        {VISIBILITY_FIELDS.map((field, index) => (
          <Fragment key={field}>
            {index > 0 && <Divider />}
            <SwitchRow
              icon={DETAIL_ICONS[field]}
              title={t(`fields.${field}`)}
              subtitle={
                visibility[field] ? (formatDetail(details, field) ?? t('notAdded')) : t('private')
              }
              value={visibility[field]}
              onChange={(isPublic) => onChange({ ...visibility, [field]: isPublic })}
            />
          </Fragment>
        ))}
      </Card>
      {visibility.phone && <Notice tone="warning" message={t('form.publicPhoneWarning')} />}
    </>
  );
}
