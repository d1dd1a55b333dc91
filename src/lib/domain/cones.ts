import { TEMPERATURE_SYMBOLS, type TemperatureUnit } from './units';

/** Orton cones from coolest to hottest. A cone is a string: '06' is much cooler than '6'. */
// prettier-ignore
export const CONES = [
  '022', '021', '020', '019', '018', '017', '016', '015', '014', '013', '012', '011', '010',
  '09', '08', '07', '06', '05½', '05', '04', '03', '02', '01',
  '1', '2', '3', '4', '5', '5½', '6', '7', '8', '9', '10', '11', '12', '13', '14',
] as const;
export type Cone = (typeof CONES)[number];

/** Self-supporting cones heated at 60 °C (108 °F) per hour, from Orton's 2016 chart. */
export const CONE_TEMPERATURES: Record<Cone, Record<TemperatureUnit, number>> = {
  '022': { celsius: 586, fahrenheit: 1087 },
  '021': { celsius: 600, fahrenheit: 1112 },
  '020': { celsius: 626, fahrenheit: 1159 },
  '019': { celsius: 678, fahrenheit: 1252 },
  '018': { celsius: 715, fahrenheit: 1319 },
  '017': { celsius: 738, fahrenheit: 1360 },
  '016': { celsius: 772, fahrenheit: 1422 },
  '015': { celsius: 791, fahrenheit: 1456 },
  '014': { celsius: 807, fahrenheit: 1485 },
  '013': { celsius: 837, fahrenheit: 1539 },
  '012': { celsius: 861, fahrenheit: 1582 },
  '011': { celsius: 875, fahrenheit: 1607 },
  '010': { celsius: 903, fahrenheit: 1657 },
  '09': { celsius: 920, fahrenheit: 1688 },
  '08': { celsius: 942, fahrenheit: 1728 },
  '07': { celsius: 976, fahrenheit: 1789 },
  '06': { celsius: 998, fahrenheit: 1828 },
  '05½': { celsius: 1015, fahrenheit: 1859 },
  '05': { celsius: 1031, fahrenheit: 1888 },
  '04': { celsius: 1063, fahrenheit: 1945 },
  '03': { celsius: 1086, fahrenheit: 1987 },
  '02': { celsius: 1102, fahrenheit: 2016 },
  '01': { celsius: 1119, fahrenheit: 2046 },
  '1': { celsius: 1137, fahrenheit: 2079 },
  '2': { celsius: 1142, fahrenheit: 2088 },
  '3': { celsius: 1152, fahrenheit: 2106 },
  '4': { celsius: 1162, fahrenheit: 2124 },
  '5': { celsius: 1186, fahrenheit: 2167 },
  '5½': { celsius: 1203, fahrenheit: 2197 },
  '6': { celsius: 1222, fahrenheit: 2232 },
  '7': { celsius: 1239, fahrenheit: 2262 },
  '8': { celsius: 1249, fahrenheit: 2280 },
  '9': { celsius: 1260, fahrenheit: 2300 },
  '10': { celsius: 1285, fahrenheit: 2345 },
  '11': { celsius: 1294, fahrenheit: 2361 },
  '12': { celsius: 1306, fahrenheit: 2383 },
  '13': { celsius: 1331, fahrenheit: 2428 },
  '14': { celsius: 1365, fahrenheit: 2489 },
};

export const BISQUE_CONES = CONES.slice(0, CONES.indexOf('10') + 1);

export function isCone(text: string): text is Cone {
  return CONES.some((cone) => cone === text);
}

/** Returns a negative number if `first` is cooler than `second`, and a positive one if hotter. */
export function compareCones(first: Cone, second: Cone): number {
  return CONES.indexOf(first) - CONES.indexOf(second);
}

/** Returns "2232 °F" for cone 6. */
export function formatConeTemperature(cone: Cone, unit: TemperatureUnit): string {
  return `${CONE_TEMPERATURES[cone][unit]}\u00a0${TEMPERATURE_SYMBOLS[unit]}`;
}
