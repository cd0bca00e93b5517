import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyProfile } from '@/api/generated';
import { Text } from '@/components/ui';

import { DetailRow } from './DetailRow';
import { EducationList } from './EducationList';
import { InterestBadges } from './InterestBadges';
import type { DetailField } from './profileDetails';
import type { ProfileSection } from './profileSections';
import { SocialLinkList } from './SocialLinkList';
import { countPublicFields, VISIBILITY_FIELDS } from './visibility';

interface SectionSummaryProps {
  profile: MyProfile;
  section: ProfileSection;
}

/** The read-only content of one card of Edit profile. */
export function SectionSummary({ profile, section }: SectionSummaryProps): ReactElement {
  const { t } = useTranslation('profile');
  const { education, interests, socials, visibility } = profile;
  const emptyText = <Text color="textSecondary">{t('notAdded')}</Text>;

  function renderRows(...fields: DetailField[]): ReactElement {
    return (
      <>
        {fields.map((field) => (
          <DetailRow key={field} details={profile} field={field} />
        ))}
      </>
    );
  }

  switch (section) {
    case 'identity':
      return renderRows('displayName', 'handle');
    case 'personal':
      return renderRows('dob', 'gender', 'city', 'domicileDistrict');
    case 'education':
      return education.length > 0 ? <EducationList entries={education} /> : emptyText;
    case 'interests':
      return interests.length > 0 ? <InterestBadges interests={interests} /> : emptyText;
    case 'contact':
      return (
        <>
          {renderRows('phone')}
          {socials.length > 0 ? <SocialLinkList links={socials} /> : renderRows('socials')}
        </>
      );
    case 'visibility':
      return (
        <Text color="textSecondary">
          {t('preview.publicCount', {
            count: countPublicFields(visibility),
            total: VISIBILITY_FIELDS.length,
          })}
        </Text>
      );
  }
}
