export interface AlarmsDevice {}
