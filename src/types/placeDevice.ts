export interface PlaceDevice {}
