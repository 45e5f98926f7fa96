export * from './account';
export * from './export/serverEntities';
export * from './export/trainingEntities';
export * from './partners';
export * from './sync';
