import type { Messages } from '../en';

export const components: Messages['components'] = {};
