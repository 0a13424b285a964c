import { object, string } from 'yup';
import { emptySchema, isWithinLength, transformString } from './fields';
import { defineReply, defineRoute } from './route';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MIN = 10;
export const CODE_INTERVAL_SEC = 60;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 8_192;

export interface Credentials {
  token: string;
  /** Can only revoke `token`, so a device may keep it after signing out. */
  revocationToken: string;
  userId: string;
}

export interface GoogleConfig {
  /** The OAuth client of type "web", which phones also name as their token's audience. */
  clientId: string;
  authorizationUrl: string;
}

export interface AuthConfig {
  google: GoogleConfig | null;
  contactEmail: string;
}

interface AccountDetails {
  /** Null for a Google account whose address Google is not the authority for. */
  email: string | null;
}

const emailField = string()
  .transform(transformString((text) => text.trim().toLowerCase()))
  .required('Digite seu e-mail.')
  .max(MAX_EMAIL_LENGTH)
  .email()
  // `email()` accepts a domain without a dot, such as "ana@gmail".
  .matches(/^[^@]*@[^.]*\./, { message: 'Digite um e-mail válido.', excludeEmptyString: true });

const codeField = string()
  .transform(transformString((text) => text.replace(/[\s-]/g, '')))
  .required('Digite o código que enviamos.')
  .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), {
    message: `O código tem ${CODE_LENGTH} dígitos.`,
    excludeEmptyString: true,
  });

const passwordField = string()
  .required('Digite sua senha.')
  .test('max', `Use no máximo ${MAX_PASSWORD_LENGTH} caracteres.`, (text = '') =>
    isWithinLength(text, MAX_PASSWORD_LENGTH),
  );

const newPasswordField = passwordField.test(
  'min',
  `Use pelo menos ${MIN_PASSWORD_LENGTH} caracteres.`,
  (text = '') => !isWithinLength(text, MIN_PASSWORD_LENGTH - 1),
);

export const codeRequestSchema = object({ email: emailField });

export const loginSchema = object({ email: emailField, password: passwordField });

export const newPasswordSchema = object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
});

export const accountRoutes = {
  getConfig: defineRoute({
    id: 'GET /auth/config',
    schema: emptySchema,
    reply: defineReply<AuthConfig>(),
  }),
  sendCode: defineRoute({
    id: 'POST /auth/code',
    schema: codeRequestSchema,
    reply: defineReply(202),
  }),
  setPassword: defineRoute({
    id: 'POST /auth/password',
    schema: newPasswordSchema,
    reply: defineReply<Credentials>(),
  }),
  signInWithPassword: defineRoute({
    id: 'POST /auth/login',
    schema: loginSchema,
    reply: defineReply<Credentials>(),
  }),
  signInWithGoogle: defineRoute({
    id: 'POST /auth/google',
    schema: object({ idToken: string().required().max(MAX_TOKEN_LENGTH) }),
    reply: defineReply<Credentials>(),
  }),
  refreshToken: defineRoute({
    id: 'POST /auth/refresh',
    schema: emptySchema,
    reply: defineReply<Credentials>(),
  }),
  signOut: defineRoute({ id: 'POST /auth/logout', schema: emptySchema, reply: defineReply() }),
  revokeSignIn: defineRoute({
    id: 'POST /auth/revoke',
    schema: object({ revocationToken: string().required().max(MAX_TOKEN_LENGTH) }),
    reply: defineReply(),
  }),
  get: defineRoute({
    id: 'GET /account',
    schema: emptySchema,
    reply: defineReply<AccountDetails>(),
  }),
  remove: defineRoute({ id: 'DELETE /account', schema: emptySchema, reply: defineReply() }),
};
