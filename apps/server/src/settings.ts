import { isIP, isIPv6 } from 'node:net';
import {
  array,
  boolean,
  number,
  object,
  string,
  ValidationError,
  type InferType,
  type StringSchema,
} from 'yup';

function defineRequiredSetting() {
  return string().required('${path} is not set');
}

/** pg also accepts a user with no host, as in `postgresql://ana@/diario`, which `URL` refuses. */
function isUrl(text: string): boolean {
  return URL.canParse(text.replace('@/', '@localhost/'));
}

function defineUrlSetting(...protocols: string[]) {
  const prefixes = protocols.map((protocol) => `${protocol}://`);
  return defineRequiredSetting()
    .test(
      'protocol',
      `\${path} must start with ${prefixes.join(' or ')}`,
      (url) => !url || prefixes.some((prefix) => url.startsWith(prefix)),
    )
    .test(
      'syntax',
      '${path} must be a valid URL, with any user and password percent-encoded',
      (url) => !url || isUrl(url),
    );
}

function defineIntegerSetting(defaultValue: number, min: number, max: number) {
  const message = `\${path} must be an integer from ${min} to ${max}`;
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .default(defaultValue);
}

function defineListSetting(itemSchema = string()) {
  return array(itemSchema.required())
    .transform((_, text: string) => text.split(/[\s,]+/).filter(Boolean))
    .default([]);
}

/** Applies `schema` only when `MEDIA_STORE` is "s3". */
function defineS3Setting(schema: StringSchema<string>) {
  return schema.when('MEDIA_STORE', { is: 's3', otherwise: () => string().default('') });
}

function isOrigin(url: string): boolean {
  return URL.canParse(url) && new URL(url).pathname === '/';
}

/** An IP address, with or without a CIDR prefix length. */
function isAddressRange(range: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const maxPrefixLength = isIPv6(address) ? 128 : 32;
  return isIP(address) !== 0 && Number(prefixLength) <= maxPrefixLength;
}

function isProxySetting(value: string): boolean {
  if (['true', 'false', '1', '0'].includes(value)) return true;
  return value.split(',').every((range) => isAddressRange(range.trim()));
}

const settingsSchema = object({
  DATABASE_URL: defineUrlSetting('postgres', 'postgresql'),
  DATABASE_POOL_SIZE: defineIntegerSetting(10, 2, 1_000),
  DATABASE_TIMEOUT_SEC: defineIntegerSetting(60, 1, 3_600),
  JWT_SECRET: defineRequiredSetting().min(32, '${path} must have 32 characters or more'),
  SMTP_URL: defineUrlSetting('smtp', 'smtps'),
  MAIL_FROM: defineRequiredSetting().matches(/@/, '${path} must contain an e-mail address'),
  CONTACT_EMAIL: string().email('${path} must be an e-mail address'),
  PUBLIC_URL: defineUrlSetting('http', 'https').test(
    'origin',
    '${path} must be a URL with no path',
    (url) => !url || isOrigin(url),
  ),
  MEDIA_DIR: defineRequiredSetting(),
  MEDIA_STORE: string().oneOf(['disk', 's3'], '${path} must be one of ${values}').default('disk'),
  S3_ENDPOINT: defineS3Setting(defineUrlSetting('http', 'https')),
  S3_REGION: defineS3Setting(defineRequiredSetting()),
  S3_BUCKET: defineS3Setting(defineRequiredSetting()),
  S3_ACCESS_KEY_ID: defineS3Setting(defineRequiredSetting()),
  S3_SECRET_ACCESS_KEY: defineS3Setting(defineRequiredSetting()),
  S3_FORCE_PATH_STYLE: boolean().typeError('${path} must be true or false').default(true),
  S3_TIMEOUT_SEC: defineIntegerSetting(60, 1, 3_600),
  MEDIA_QUOTA_MB: defineIntegerSetting(20_480, 1, 100_000_000),
  UPLOAD_STALL_TIMEOUT_SEC: defineIntegerSetting(60, 1, 3_600),
  DOWNLOAD_STALL_TIMEOUT_SEC: defineIntegerSetting(300, 1, 3_600),
  HOST: string().default('127.0.0.1'),
  PORT: defineIntegerSetting(3000, 0, 65_535),
  GOOGLE_CLIENT_IDS: defineListSetting(),
  APPLICATION_ID: string().default('app.diariodetreino'),
  APPLE_TEAM_ID: string().matches(
    /^[A-Z\d]{10}$/,
    '${path} must be 10 uppercase letters or digits',
  ),
  ANDROID_CERT_FINGERPRINTS: defineListSetting(
    string()
      .uppercase()
      .matches(
        /^([A-F\d]{2}:){31}[A-F\d]{2}$/,
        '${path} must be a SHA-256 fingerprint with colons',
      ),
  ),
  TRUST_PROXY: string().test(
    'proxies',
    '${path} must be true, false, or IP addresses or CIDR ranges separated by commas',
    (value) => !value || isProxySetting(value),
  ),
  LOG_LEVEL: string()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'], '${path} must be one of ${values}')
    .default('info'),
});

export type Settings = InferType<typeof settingsSchema>;

/** Throws one error that names every missing or invalid setting. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const values = Object.keys(settingsSchema.fields).map((name) => [
    name,
    environment[name] || undefined,
  ]);
  try {
    return settingsSchema.validateSync(Object.fromEntries(values), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(['Invalid settings:', ...new Set(error.errors)].join('\n  '));
  }
}
