export interface QiblaDevice {}
