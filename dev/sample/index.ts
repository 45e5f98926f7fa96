export { aPlannedRef, aProgram } from './aProgram';
export * from './builders';
export { entriesOf } from './entries';
export { longHistory } from './longHistory';
export { sampleEntries } from './sampleEntries';
export { simulate, type Simulation } from './simulate';
