import { type InferType, number, object, string, ValidationError } from 'yup';
import { OperatorError } from './operator-error.ts';

const MIN_SECRET_KEY_LENGTH = 32;

const requiredText = string().required('${path} is not set');

function createUrlSetting(protocols: string[]): typeof requiredText {
  return requiredText.test(
    'url',
    `\${path} must be a URL that starts with ${protocols.join(' or ')}`,
    (value) => !value || (URL.canParse(value) && protocols.includes(new URL(value).protocol)),
  );
}

const settingsSchema = object({
  DATABASE_URL: requiredText,
  /** The address at which people reach the app. Links in mail start with it. */
  PUBLIC_URL: createUrlSetting(['https:', 'http:']),
  SECRET_KEY: requiredText.min(
    MIN_SECRET_KEY_LENGTH,
    '${path} must have at least ${min} characters: generate it with `openssl rand -base64 32`',
  ),
  SMTP_URL: createUrlSetting(['smtp:', 'smtps:']),
  MAIL_FROM: requiredText,
  /** Holds uploaded files and published app updates. */
  DATA_DIRECTORY: requiredText,
  /** The path of a module that exports `createPushSender`. */
  PUSH_SENDER_MODULE: string(),
  HOST: string().default('127.0.0.1'),
  PORT: number().typeError('${path} must be a number').default(3000),
});

export type Settings = InferType<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  try {
    return settingsSchema.validateSync(
      { ...environment },
      { abortEarly: false, stripUnknown: true },
    );
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new OperatorError(error.errors.join('\n'));
    }
    throw error;
  }
}
