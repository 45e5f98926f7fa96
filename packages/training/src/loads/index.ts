export { isLoaded, loadableWeights } from './loadable';
export { estimatedOneRepMax } from './oneRepMax';
export { platesPerSide } from './plates';
export { loadAfterFirstSet } from './startingLoad';
export { warmupSets } from './warmups';
