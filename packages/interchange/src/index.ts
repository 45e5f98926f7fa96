export type { Findings, ReadOptions } from './found';
export { importEntries, type ImportChoices } from './merge/entries';
export { previewImport, type Held, type Preview, type UnmatchedName } from './merge/preview';
export { importedKeys } from './merge/undo';
export type { OnProgress } from './progress';
export { MAX_FILE_MB, readImport, sizeRefusal, type PickedFile, type Reading } from './readImport';
export { historyCsv } from './write/historyCsv';
export { runGpx } from './write/runGpx';
