export const KMH_PER_MPS = 3.6;
export const KM_PER_MILE = 1.609344;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const RADIANS_PER_DEGREE = Math.PI / 180;
