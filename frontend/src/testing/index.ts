export * from './builders';
export * from './createFakeServices';
export * from './fakeServer';
export * from './interactions';
export * from './render';
