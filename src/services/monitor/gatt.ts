const assigned = (number: string): string => `0000${number}-0000-1000-8000-00805f9b34fb`;

export const HEART_RATE_SERVICE = assigned('180d');
export const HEART_RATE_MEASUREMENT = assigned('2a37');

/** Optional: many straps have none. */
export const BATTERY_SERVICE = assigned('180f');
export const BATTERY_LEVEL = assigned('2a19');
