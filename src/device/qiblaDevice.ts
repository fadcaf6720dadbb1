export {createMosquesDevice as createQiblaDevice} from './mosquesDevice';
