import type { EligibilityCriteria, MyProfile } from '@/api/generated';
import { ALL_BALOCHISTAN } from '@/utils/locations';

import { evaluateEducation } from './evaluateEducation';
import type { Outcome } from './Outcome';

/** Each criterion is named after the profile field that it is compared with. */
export type CriterionField = 'domicileDistrict' | 'dob' | 'education' | 'gender';
export type Applicant = Pick<MyProfile, CriterionField>;
export type CriterionResult = Outcome & { field: CriterionField };
export type Verdict = 'match' | 'otherRequirements' | 'unknown' | 'notMet';

export interface EligibilityTerms {
  criteria: EligibilityCriteria | null;
  deadline: string;
}

interface Eligibility {
  results: CriterionResult[];
  /** Null when the opportunity states no criterion that a profile can be compared with. */
  verdict: Verdict | null;
}

const EMPTY_APPLICANT: Applicant = {
  domicileDistrict: null,
  dob: null,
  education: [],
  gender: null,
};

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Both dates are YYYY-MM-DD. In a common year, a 29 February birthday falls on 1 March. */
export function calculateAge(dob: string, date: string): number {
  const isBeforeBirthday = date.slice(5) < dob.slice(5);
  return getYear(date) - getYear(dob) - Number(isBeforeBirthday);
}

function evaluateValue<Value>(value: Value | null, isMet: (value: Value) => boolean): Outcome {
  if (value === null) return { status: 'unknown', reason: 'missing' };
  return { status: isMet(value) ? 'met' : 'notMet' };
}

function evaluateCriteria(
  criteria: EligibilityCriteria,
  deadline: string,
  applicant: Applicant,
  today: string,
): CriterionResult[] {
  const { domicileDistricts, minAge, maxAge, minEducationLevel, gender } = criteria;
  const results: CriterionResult[] = [];
  if (domicileDistricts.length > 0) {
    const outcome = evaluateValue(
      applicant.domicileDistrict,
      (district) =>
        domicileDistricts.includes(district) || domicileDistricts.includes(ALL_BALOCHISTAN),
    );
    results.push({ field: 'domicileDistrict', ...outcome });
  }
  if (minAge !== null || maxAge !== null) {
    const outcome = evaluateValue(applicant.dob, (dob) => {
      const age = calculateAge(dob, deadline);
      return age >= (minAge ?? 0) && age <= (maxAge ?? Infinity);
    });
    results.push({ field: 'dob', ...outcome });
  }
  if (minEducationLevel !== null) {
    const outcome = evaluateEducation(applicant.education, minEducationLevel, getYear(today));
    results.push({ field: 'education', ...outcome });
  }
  if (gender !== null) {
    results.push({ field: 'gender', ...evaluateValue(applicant.gender, (own) => own === gender) });
  }
  return results;
}

function getVerdict(results: CriterionResult[], hasOtherRequirements: boolean): Verdict | null {
  if (results.length === 0) return null;
  if (results.some(({ status }) => status === 'notMet')) return 'notMet';
  if (results.some(({ status }) => status === 'unknown')) return 'unknown';
  return hasOtherRequirements ? 'otherRequirements' : 'match';
}

/** Without an `applicant`, every criterion is unknown. */
export function evaluateEligibility(
  { criteria, deadline }: EligibilityTerms,
  applicant: Applicant | null | undefined,
  today: string,
): Eligibility {
  if (!criteria) return { results: [], verdict: null };
  const results = evaluateCriteria(criteria, deadline, applicant ?? EMPTY_APPLICANT, today);
  return { results, verdict: getVerdict(results, criteria.hasOtherRequirements) };
}
