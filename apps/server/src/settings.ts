import { isIP } from 'node:net';
import { type InferType, number, object, string, ValidationError } from 'yup';
import { LOG_LEVELS } from './logger.ts';
import { OperatorError } from './operator-error.ts';

const MIN_SECRET_KEY_LENGTH = 32;
const MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10;
const SECRET_KEY_HINT = 'generate it with `openssl rand -base64 32`';
const MAX_PORT = 65_535;
const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const MAIL_SENDER_PATTERN = /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/;

const requiredText = string().required('${path} is not set');
// Every rule names its message, because the contract replaces yup's defaults with codes.
const positiveInteger = number()
  .typeError('${path} must be a number')
  .integer('${path} must be a whole number')
  .min(1, '${path} must be at least ${min}');

function createUrlSetting(protocols: string[]): typeof requiredText {
  return requiredText.test(
    'url',
    `\${path} must be a URL that starts with ${protocols.join(' or ')}`,
    (value) => !value || (URL.canParse(value) && protocols.includes(new URL(value).protocol)),
  );
}

/** Leaves a value that is not a URL to the test of `createUrlSetting`. */
function createUrlTest(predicate: (url: URL) => boolean): (value: string) => boolean {
  return (value) => !URL.canParse(value) || predicate(new URL(value));
}

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(prefixLength) <= (version === 4 ? 32 : 128);
}

function isProxyList(text: string): boolean {
  return text
    .split(',')
    .every((entry) => entry.trim() === 'loopback' || isAddressRange(entry.trim()));
}

const settingsSchema = object({
  DATABASE_URL: requiredText,
  /** The address at which people reach the app. Links in mail start with it. */
  PUBLIC_URL: createUrlSetting(['https:', 'http:'])
    .test(
      'encrypted',
      '${path} must use https: unless its host is localhost',
      createUrlTest(
        (url) => url.protocol !== 'http:' || LOOPBACK_HOSTNAME_PATTERN.test(url.hostname),
      ),
    )
    .test(
      'origin',
      '${path} must have no path: the app is served from the root of its host',
      createUrlTest((url) => url.pathname === '/'),
    ),
  SECRET_KEY: requiredText
    .min(
      MIN_SECRET_KEY_LENGTH,
      `\${path} must have at least \${min} characters: ${SECRET_KEY_HINT}`,
    )
    .test(
      'random',
      `\${path} is not random: ${SECRET_KEY_HINT}`,
      (value) =>
        !value ||
        value.length < MIN_SECRET_KEY_LENGTH ||
        new Set(value).size >= MIN_SECRET_KEY_DISTINCT_CHARACTERS,
    ),
  SMTP_URL: createUrlSetting(['smtp:', 'smtps:']),
  MAIL_FROM: requiredText.matches(MAIL_SENDER_PATTERN, {
    message: '${path} must be an e-mail address, alone or as "Name <address>"',
    excludeEmptyString: true,
  }),
  /** Holds uploaded files and published app updates. */
  DATA_DIRECTORY: requiredText,
  /** The path of a module that exports `createPushSender`. */
  PUSH_SENDER_MODULE: string(),
  /** Who runs the server. The privacy screen names them as the data processor. */
  OPERATOR_NAME: string().trim(),
  HOST: string().default('127.0.0.1'),
  PORT: positiveInteger.max(MAX_PORT, '${path} must be at most ${max}').default(3000),
  /** The peers whose X-Forwarded-For header names the client. */
  TRUSTED_PROXIES: string()
    .default('loopback')
    .test(
      'proxies',
      '${path} must be a comma-separated list of IP addresses, CIDR ranges or "loopback"',
      isProxyList,
    ),
  /** See `planProcesses` for the default. */
  PROCESS_COUNT: positiveInteger,
  /** For all processes of this machine. The default leaves 20 of PostgreSQL's 100 to other clients. */
  DATABASE_MAX_CONNECTIONS: positiveInteger.default(80),
  LOG_LEVEL: string().oneOf(LOG_LEVELS, '${path} must be one of: ${values}').default('info'),
});

export type Settings = InferType<typeof settingsSchema>;
export type StorageSettings = Pick<Settings, 'DATABASE_URL' | 'DATA_DIRECTORY'>;

/** An empty variable counts as unset. The error names every invalid setting and quotes no value. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return settingsSchema.validateSync(variables, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new OperatorError(error.errors.join('\n'));
    }
    throw error;
  }
}
