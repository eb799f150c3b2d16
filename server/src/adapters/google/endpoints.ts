export const googleEndpoints = (origin: string | undefined) => ({
  authorise: `${origin ?? 'https://accounts.google.com'}/o/oauth2/v2/auth`,
  token: `${origin ?? 'https://oauth2.googleapis.com'}/token`,
  revoke: `${origin ?? 'https://oauth2.googleapis.com'}/revoke`,
  keys: `${origin ?? 'https://www.googleapis.com'}/oauth2/v3/certs`,
});
