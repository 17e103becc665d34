import { createFormatters } from '../../frontend/src/i18n/formatters';
import { createTranslator } from '../../frontend/src/i18n/translator';

export { expect } from '@playwright/test';

export * from './committees';
export * from './dates';
export * from './device';
export { test } from './fixtures';
export * from './network';
export * from './payments';
export { captureScreen } from './screenshots';
export { getData, type TestUser } from './users';

export const t = createTranslator('en');
export const { formatDate, formatMoney, formatTimeOfDay } = createFormatters('en');
