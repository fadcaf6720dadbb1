export {
  createLocationStandIns as createPlaceStandIns,
  type LocationStandIns as PlaceStandIns,
} from './locationStandIns';
