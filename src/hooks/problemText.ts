import { Refusal } from '@standmark/domain';
import { rules } from '@i18n/en';
import { i18n } from '@i18n/index';
import { NewerFormat } from '@repositories/format';
import { StorageFailure } from '@repositories/jsonStorage';
import { Unreachable } from '@services/http';

const keysByText = new Map<string, keyof typeof rules>(
  Object.entries(rules).map(([key, text]) => [text, key as keyof typeof rules]),
);

/** A message of the rules or the API, in the user's language. */
export function ruleText(message: string) {
  const key = keysByText.get(message);
  return key ? i18n.t(key, { ns: 'rules' }) : message;
}

/** What to tell the user about anything that a save or a call has thrown. */
export function problemText(error: unknown) {
  if (error instanceof Refusal) return ruleText(error.message);
  if (error instanceof Unreachable) return i18n.t('problem.unreachable');
  if (error instanceof StorageFailure) return i18n.t('problem.storage');
  return i18n.t(error instanceof NewerFormat ? 'problem.newerFormat' : 'problem.unexpected');
}
