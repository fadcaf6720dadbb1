export {
  openLocationServices as openPlaceServices,
  type LocationServices as PlaceServices,
} from '../location';
