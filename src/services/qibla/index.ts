export {
  openMosquesServices as openQiblaServices,
  type MosquesServices as QiblaServices,
} from '../mosques';
