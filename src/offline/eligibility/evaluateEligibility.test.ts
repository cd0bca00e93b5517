import { buildCriteria, buildEducationEntry } from '@tests/factories/criteria';
import { buildProfile } from '@tests/factories/profile';

import type { EligibilityCriteria, MyProfile } from '@/api/generated';

import { calculateAge, evaluateEligibility } from './evaluateEligibility';

const TODAY = '2027-03-01';
const DEADLINE = '2027-06-15';

function evaluateProfile(criteria: Partial<EligibilityCriteria>, profile: Partial<MyProfile> = {}) {
  const opportunity = { criteria: buildCriteria(criteria), deadline: DEADLINE };
  return evaluateEligibility(opportunity, buildProfile(profile), TODAY);
}

function getStatus(criteria: Partial<EligibilityCriteria>, profile: Partial<MyProfile>) {
  return evaluateProfile(criteria, profile).results[0]?.status;
}

describe('calculateAge', () => {
  test.each([
    ['the day before the birthday', '2005-06-15', '2027-06-14', 21],
    ['the birthday', '2005-06-15', '2027-06-15', 22],
    ['28 February of a common year, born on 29 February', '2004-02-29', '2027-02-28', 22],
    ['1 March of a common year, born on 29 February', '2004-02-29', '2027-03-01', 23],
    ['29 February, born on 29 February', '2004-02-29', '2028-02-29', 24],
    ['29 February, born on 1 March', '2005-03-01', '2028-02-29', 22],
  ])('on %s', (_case, dob, date, expected) => {
    expect(calculateAge(dob, date)).toBe(expected);
  });
});

describe('age', () => {
  test.each([
    ['reaches the minimum on the deadline', { minAge: 18 }, '2009-06-15', 'met'],
    ['reaches the minimum after the deadline', { minAge: 18 }, '2009-06-16', 'notMet'],
    ['exceeds the maximum on the deadline', { maxAge: 22 }, '2004-06-15', 'notMet'],
    ['exceeds the maximum after the deadline', { maxAge: 22 }, '2004-06-16', 'met'],
    ['has no date of birth', { maxAge: 22 }, null, 'unknown'],
  ])('of an applicant who %s', (_case, criteria, dob, expected) => {
    expect(getStatus(criteria, { dob })).toBe(expected);
  });
});

describe('domicile', () => {
  test.each([
    [['gwadar', 'kech'], 'kech', 'met'],
    [['gwadar'], 'kech', 'notMet'],
    [['all-balochistan'], 'zhob', 'met'],
    [['all-balochistan'], null, 'unknown'],
  ])('required %j with district %s is %s', (domicileDistricts, domicileDistrict, expected) => {
    expect(getStatus({ domicileDistricts }, { domicileDistrict })).toBe(expected);
  });

  test('is not inferred from the city', () => {
    expect(getStatus({ domicileDistricts: ['kech'] }, { city: 'turbat' })).toBe('unknown');
  });
});

describe('education', () => {
  test.each([
    ['bachelor', 'bachelor', 2026, 'met'],
    ['bachelor', 'bachelor', 2027, 'met'],
    ['bachelor', 'master', 2026, 'met'],
    ['bachelor', 'intermediate', 2026, 'notMet'],
    ['bachelor', 'bachelor', null, 'notMet'],
    ['bachelor', 'bachelor', 2028, 'notMet'],
    ['intermediate', 'bachelor', null, 'unknown'],
    ['intermediate', 'diploma', 2026, 'unknown'],
    ['intermediate', 'other', 2026, 'unknown'],
    ['diploma', 'diploma', 2026, 'met'],
    ['diploma', 'diploma', null, 'notMet'],
    ['diploma', 'bachelor', 2026, 'unknown'],
    ['other', 'other', 2026, 'unknown'],
  ] as const)('required %s with %s ending in %s is %s', (required, level, endYear, expected) => {
    const education = [buildEducationEntry({ level, endYear })];
    expect(getStatus({ minEducationLevel: required }, { education })).toBe(expected);
  });

  test('is unknown without entries', () => {
    expect(getStatus({ minEducationLevel: 'matric' }, { education: [] })).toBe('unknown');
  });

  test.each([
    ['intermediate', 'met'],
    ['bachelor', 'unknown'],
  ] as const)('required %s with a diploma and an intermediate is %s', (required, expected) => {
    const education = [buildEducationEntry({ level: 'diploma' }), buildEducationEntry()];
    expect(getStatus({ minEducationLevel: required }, { education })).toBe(expected);
  });
});

describe('gender', () => {
  test.each([
    ['female', 'met'],
    ['male', 'notMet'],
    [null, 'unknown'],
  ] as const)('required female with %s is %s', (gender, expected) => {
    expect(getStatus({ gender: 'female' }, { gender })).toBe(expected);
  });
});

describe('verdict', () => {
  test.each([
    ['every criterion is met', { gender: 'female' }, 'match'],
    [
      'there are other requirements',
      { gender: 'female', hasOtherRequirements: true },
      'otherRequirements',
    ],
    ['one criterion is unknown', { gender: 'female', maxAge: 30 }, 'unknown'],
    ['one is unmet and one is unknown', { gender: 'male', maxAge: 30 }, 'notMet'],
    ['every criterion is empty', {}, null],
  ] as const)('when %s', (_case, criteria, expected) => {
    expect(evaluateProfile(criteria, { gender: 'female' }).verdict).toBe(expected);
  });

  test('is unknown without a profile', () => {
    const opportunity = { criteria: buildCriteria({ maxAge: 30 }), deadline: DEADLINE };
    expect(evaluateEligibility(opportunity, null, TODAY).verdict).toBe('unknown');
  });
});
