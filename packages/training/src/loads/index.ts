export { estimatedOneRepMax } from './oneRepMax';
