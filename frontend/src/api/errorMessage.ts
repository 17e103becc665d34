import { useCallback } from 'react';

import { useTranslation, type Translator } from '../i18n';
import { errors } from '../i18n/en/errors';
import { isApiError } from './ApiError';

export function getErrorMessage(error: unknown, t: Translator): string {
  // A newer server can send a code that this build has no text for.
  const hasTranslation = isApiError(error) && error.code in errors.api;
  return hasTranslation ? t(`errors.api.${error.code}`) : t('errors.unexpected');
}

/** Returns a function that translates any thrown value for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorMessage(error, t), [t]);
}
