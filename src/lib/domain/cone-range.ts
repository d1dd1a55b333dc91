import { compareCones, type Cone } from './cones';

/** A null bound leaves that end of the range open. */
export interface ConeRange {
  minCone: Cone | null;
  maxCone: Cone | null;
}

export function isConeRangeOrdered({ minCone, maxCone }: ConeRange): boolean {
  return minCone === null || maxCone === null || compareCones(minCone, maxCone) <= 0;
}

/** Returns "Cone 6", "Cone 5 to 6", "Up to cone 6" or "Cone 6 and up"; null if no bound is set. */
export function formatConeRange({ minCone, maxCone }: ConeRange): string | null {
  if (minCone === null) return maxCone && `Up to cone ${maxCone}`;
  if (maxCone === null) return `Cone ${minCone} and up`;
  return minCone === maxCone ? `Cone ${minCone}` : `Cone ${minCone} to ${maxCone}`;
}
