import type { Messages } from '../en';

export const rounds: Messages['rounds'] = {};
