import type { Messages } from '../en';

export const reviews: Messages['reviews'] = {};
