export * from './days';
export * from './format';
export * from './lists';
export * from './measures';
export * from './numbers';
export * from './sessionClock';
export * from './typed';
