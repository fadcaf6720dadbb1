export {createLocationDevice as createPlaceDevice} from './locationDevice';
