import { getTextDirection } from '@/utils/textDirection';
import { buildNotification } from '@tests/factories/notification';

import { NotificationEventSchema } from './generated/schemas.gen';
import { getNotificationPath, translateNotification } from './notificationContent';

const parameters = { title: 'A', body: 'B', name: 'C', reason: 'D', deadline: '2030-01-31' };

describe.each(['en', 'ur'])('in %s', (language) => {
  test.each(NotificationEventSchema.enum)('%s is translated with its parameters', (event) => {
    const notification = buildNotification({ event, parameters, title: 'server', body: 'server' });

    const { title, body } = translateNotification(notification, language);

    expect(`${title} ${body}`).not.toMatch(/server|\{\{|events\./);
  });
});

test('formats a changed deadline', () => {
  const notification = buildNotification({ event: 'saved_deadline_changed', parameters });

  expect(translateNotification(notification, 'en').body).toBe('“A” now closes on 31 Jan 2030.');
});

test.each(['$t(common:appName)', '{{reason}}', '$& <b>'])('keeps the title %s as text', (title) => {
  const notification = buildNotification({ parameters: { title, reason: 'D' } });

  expect(translateNotification(notification, 'en').body).toBe(title);
});

test('keeps the server text of an unknown event', () => {
  const notification = buildNotification({ event: 'unknown', title: 'Title', body: 'Body' });

  expect(translateNotification(notification, 'ur')).toEqual({ title: 'Title', body: 'Body' });
});

test.each([
  ['opportunity_published', '/o/target'],
  ['submission_rejected', '/submissions/target'],
  ['organization_declined', '/organizations/mine'],
  ['pin_changed', '/settings/pin'],
  ['id_created', '/id'],
  ['announcement', '/notifications'],
])('%s opens %s', (event, expectedPath) => {
  expect(getNotificationPath(buildNotification({ event, targetId: 'target' }))).toBe(expectedPath);
});

test.each([
  [
    'submission_approved',
    'ur',
    'A very long English title with many more words than its sentence',
    'rtl',
  ],
  ['submission_approved', 'en', 'بلوچستان کے نوجوانوں کے لیے افسانہ نویسی کا مقابلہ', 'ltr'],
  ['opportunity_published', 'en', 'افسانہ نویسی کا مقابلہ', 'rtl'],
  ['opportunity_published', 'ur', 'Field Officer', 'ltr'],
])('the body of %s in %s with the title "%s" is %s', (event, language, title, expected) => {
  const { body } = translateNotification(
    buildNotification({ event, parameters: { title } }),
    language,
  );

  expect(getTextDirection(body)).toBe(expected);
});

test.each([
  ['duplicate', '“A”: This opportunity is already on Dareecha.'],
  ['unknown_code', '“A”: As sent'],
])('a rejection with the reason code %s reads %s', (reasonCode, expectedBody) => {
  const notification = buildNotification({
    event: 'submission_rejected',
    parameters: { title: 'A', reason: 'As sent', reasonCode },
  });

  expect(translateNotification(notification, 'en').body).toBe(expectedBody);
});
