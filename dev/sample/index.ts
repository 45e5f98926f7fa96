export * from './builders';
export { entriesOf } from './entries';
