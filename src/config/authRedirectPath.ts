/** The sign-in provider redirects to `dareecha://auth/callback`. */
export const authRedirectPath = 'auth/callback';
