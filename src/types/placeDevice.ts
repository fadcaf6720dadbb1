export type {LocationDevice as PlaceDevice} from './locationDevice';
