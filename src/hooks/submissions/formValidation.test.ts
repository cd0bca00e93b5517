import { addDays, getToday } from '@/utils/dates';
import { buildSubmission } from '@tests/factories/submission';

import { findViolations } from './formValidation';
import { buildEditValues } from './formValues';

function listViolations(changes) {
  const values = { ...buildEditValues(buildSubmission()), ...changes };
  return findViolations(values, false).map(({ field, code }) => `${field}:${code}`);
}

test.each([
  [{ deadline: getToday() }],
  [{ title: '😀'.repeat(120) }],
  [{ applyUrl: ' www.example.org/apply ' }],
  [{ applyUrl: 'example.org:8443/apply' }],
  [{ applyUrl: 'HTTPS://example.org' }],
  [{ applyUrl: '', contact: '0300 1234567' }],
  [{ startDate: '2099-01-01', endDate: '2099-01-01' }],
])('accepts %j', (changes) => {
  expect(listViolations(changes)).toEqual([]);
});

test.each([
  ['title:required', { title: '   ' }],
  ['title:too_short', { title: ' LDC   ' }],
  ['title:too_long', { title: 'x'.repeat(121) }],
  ['description:too_short', { description: 'x'.repeat(29) }],
  ['benefits:too_long', { benefits: 'x'.repeat(2001) }],
  ['city:required', { city: null }],
  ['deadline:deadline_passed', { deadline: addDays(getToday(), -1) }],
  ['endDate:date_order', { startDate: '2099-01-02', endDate: '2099-01-01' }],
  ['applyUrl:https_required', { applyUrl: 'http://example.org' }],
  ['applyUrl:https_required', { applyUrl: 'javascript:void(0)' }],
  ['applyUrl:apply_url_or_contact_required', { applyUrl: ' ' }],
  [
    'applyUrl:official_link_required',
    { category: 'government_program', applyUrl: '', contact: 'Office' },
  ],
  ['criteria.minAge:too_small', { criteria: { minAge: 2, maxAge: null } }],
  ['criteria.maxAge:age_order', { criteria: { minAge: 30, maxAge: 18 } }],
])('reports %s', (expectedViolation, changes) => {
  expect(listViolations(changes)).toEqual([expectedViolation]);
});
