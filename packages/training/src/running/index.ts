export type { Fix } from './fix';
export { METRES_PER_KM, metresBetween, positionAt, type Offset, type Position } from './geo';
export * from './pauses';
export * from './readouts';
export * from './summary';
export { addFixes, startTrack, type Track, type TrackPoint } from './track';
