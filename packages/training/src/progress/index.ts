export { liftVolumeKg, sessionVolumeKg } from './volume';
