import type { EducationEntry, EligibilityCriteria } from '@/api/generated';

export function buildCriteria(overrides: Partial<EligibilityCriteria> = {}): EligibilityCriteria {
  return {
    domicileDistricts: [],
    minAge: null,
    maxAge: null,
    minEducationLevel: null,
    gender: null,
    hasOtherRequirements: false,
    ...overrides,
  };
}

export function buildEducationEntry(overrides: Partial<EducationEntry> = {}): EducationEntry {
  return {
    institution: 'Example College',
    level: 'intermediate',
    field: '',
    startYear: 2020,
    endYear: 2022,
    ...overrides,
  };
}
