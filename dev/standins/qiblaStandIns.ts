export {
  createMosquesStandIns as createQiblaStandIns,
  type MosquesStandIns as QiblaStandIns,
} from './mosquesStandIns';
