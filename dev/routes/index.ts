export * from './courses';
export * from './noise';
export * from './recording';
