import Bowser from 'bowser';

const MAX_USER_AGENT_LENGTH = 256;

/** Returns a name such as "Firefox, Windows", or empty text if `userAgent` names neither. */
export function describeUserAgent(userAgent: string | undefined): string {
  if (!userAgent) {
    return '';
  }
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  return [browser.name, os.name].filter(Boolean).join(', ');
}
