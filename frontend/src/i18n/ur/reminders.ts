import type { Messages } from '../en';

export const reminders: Messages['reminders'] = {};
