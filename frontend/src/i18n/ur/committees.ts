import type { Messages } from '../en';

export const committees: Messages['committees'] = {};
