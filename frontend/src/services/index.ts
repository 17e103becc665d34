export { ServicesProvider, useServices } from './context';
export type * from './types';
