import { addDays } from '@/utils/dates';
import { buildOpportunity } from '@tests/factories/opportunity';

import { planReminders } from './planReminders';

const NOW_MS = Date.parse('2030-03-01T12:00:00+05:00');

function buildEntry({ isApplied = false, ...overrides } = {}) {
  const opportunity = buildOpportunity({ title: 'Grant', deadline: '2030-03-15', ...overrides });
  return { opportunity, isApplied };
}

function listTriggerTimes(entries) {
  return planReminders(entries, NOW_MS, 'en').map(({ triggerAtMs }) => triggerAtMs);
}

test('reminders fall at 09:00 in Pakistan, three days before and on the deadline', () => {
  expect(listTriggerTimes([buildEntry()])).toEqual([
    Date.parse('2030-03-12T09:00:00+05:00'),
    Date.parse('2030-03-15T09:00:00+05:00'),
  ]);
});

test('a reminder names the opportunity and opens it', () => {
  const entry = buildEntry();

  expect(planReminders([entry], NOW_MS, 'en')[0]).toMatchObject({
    title: '3 days left to apply',
    body: '“Grant” closes on Fri 15 Mar.',
    url: `/o/${entry.opportunity.id}`,
  });
});

test('an Urdu reminder for an English title starts with a right-to-left letter', () => {
  const [{ body }] = planReminders([buildEntry()], NOW_MS, 'ur');

  expect(/\p{Letter}/u.exec(body)[0]).toMatch(/\p{Script=Arabic}/u);
});

test('a time that has passed gets no reminder', () => {
  expect(listTriggerTimes([buildEntry({ deadline: '2030-03-04' })])).toEqual([
    Date.parse('2030-03-04T09:00:00+05:00'),
  ]);
});

test.each([{ isApplied: true }, { availability: 'closed' }, { availability: 'removed' }])(
  'an entry with %j gets no reminder',
  (overrides) => {
    expect(listTriggerTimes([buildEntry(overrides)])).toEqual([]);
  },
);

test('an opportunity that is being updated keeps its reminders', () => {
  expect(listTriggerTimes([buildEntry({ availability: 'updating' })])).toHaveLength(2);
});

test('only the nearest 60 reminders are planned', () => {
  const entries = Array.from({ length: 40 }, (_, index) =>
    buildEntry({ deadline: addDays('2030-03-15', 7 * (39 - index)) }),
  );

  const triggerTimes = listTriggerTimes(entries);

  expect(triggerTimes).toHaveLength(60);
  expect(triggerTimes).toEqual(listTriggerTimes(entries.slice(10)));
});
