export interface TestLogin {
  subject: string;
  label: string;
  description: string;
}

export const clientId = 'dareecha-app';

/** The PIN of every seeded user that has an ID. */
export const testPin = '1234';

export const testLogins: readonly TestLogin[] = [
  { subject: 'new-user', label: 'New user', description: 'Has no ID yet' },
  { subject: 'student', label: 'Student', description: 'Has an ID, saved items and submissions' },
  { subject: 'member', label: 'Organization member', description: 'Posts for two organizations' },
  { subject: 'moderator', label: 'Moderator', description: 'Reviews submissions and reports' },
];
