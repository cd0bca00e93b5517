import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PublicProfile } from '@/api/generated';
import { Notice, SectionCard } from '@/components/ui';

import { DetailRow } from './DetailRow';
import { EducationList } from './EducationList';
import { IdCardFrame } from './IdCardFrame';
import { IdCode } from './IdCode';
import { InterestBadges } from './InterestBadges';
import { SocialLinkList } from './SocialLinkList';

const DETAIL_FIELDS = ['dob', 'gender', 'phone'] as const;

export function PublicProfileView({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation('profile');
  const { education, interests, socials } = profile;
  const detailFields = DETAIL_FIELDS.filter((field) => profile[field]);
  const hasDetails = Boolean(education ?? interests ?? socials) || detailFields.length > 0;

  return (
    <>
      <IdCardFrame profile={profile}>
        <IdCode publicCode={profile.publicCode} />
      </IdCardFrame>
      {detailFields.length > 0 && (
        <SectionCard title={t('public.details')}>
          {detailFields.map((field) => (
            <DetailRow key={field} details={profile} field={field} />
          ))}
        </SectionCard>
      )}
      {education && (
        <SectionCard title={t('fields.education')}>
          <EducationList entries={education} />
        </SectionCard>
      )}
      {interests && (
        <SectionCard title={t('fields.interests')}>
          <InterestBadges interests={interests} />
        </SectionCard>
      )}
      {socials && (
        <SectionCard title={t('fields.socials')}>
          <SocialLinkList links={socials} />
        </SectionCard>
      )}
      {!hasDetails && <Notice tone="neutral" icon="lock" message={t('public.restIsPrivate')} />}
      <Notice tone="warning" message={t('public.unverified')} />
    </>
  );
}
