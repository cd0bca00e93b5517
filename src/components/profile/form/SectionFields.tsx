import type { ComponentType, ReactElement } from 'react';

import type { ProfileSection } from '../profileSections';
import { ContactFields } from './ContactFields';
import { EducationFields } from './EducationFields';
import { IdentityFields } from './IdentityFields';
import { InterestFields } from './InterestFields';
import { PersonalFields } from './PersonalFields';
import type { SectionFieldsProps } from './useProfileForm';
import { VisibilityFields } from './VisibilityFields';

const FIELD_COMPONENTS: Record<ProfileSection, ComponentType<SectionFieldsProps>> = {
  identity: IdentityFields,
  personal: PersonalFields,
  education: EducationFields,
  interests: InterestFields,
  contact: ContactFields,
  visibility: VisibilityFields,
};

/** The fields of one section, shared by onboarding and Edit profile. */
export function SectionFields({
  section,
  control,
}: SectionFieldsProps & { section: ProfileSection }): ReactElement {
  const Fields = FIELD_COMPONENTS[section];
  return <Fields control={control} />;
}
