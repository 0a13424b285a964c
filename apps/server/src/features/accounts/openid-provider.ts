export interface OpenIdProvider {
  issuers: string[];
  jwksUrl: string;
  authorizationUrl: string;
}

export const GOOGLE_PROVIDER: OpenIdProvider = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
};
