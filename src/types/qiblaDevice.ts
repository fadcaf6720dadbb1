export type {MosquesDevice as QiblaDevice} from './mosquesDevice';
