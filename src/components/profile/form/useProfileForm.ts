import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import type { ProfileSection } from '../profileSections';
import type { ProfileFormValues } from './formValues';
import { createSectionSchema } from './sectionSchemas';

export interface SectionFieldsProps {
  control: Control<ProfileFormValues>;
}

/** Holds the whole profile and validates the section on screen. */
export function useProfileForm(
  section: ProfileSection,
  defaultValues: ProfileFormValues,
): UseFormReturn<ProfileFormValues> {
  return useForm({ defaultValues, resolver: zodResolver(createSectionSchema(section)) });
}
