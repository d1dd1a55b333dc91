import { formatConeRange, type ConeRange } from '@/lib/domain/cone-range';
import { compareCones, CONE_TEMPERATURES, isCone, type Cone } from '@/lib/domain/cones';

// Cone 10 is 63 °C above cone 6.
const LARGE_DIFFERENCE_CELSIUS = 60;
// Cone 06 is 88 °C below cone 03, and low-fire ware is commonly fired anywhere between them.
const LOW_FIRE_TOLERANCE_CELSIUS = 90;
// The coolest common glaze firing. It suits every low-fire rating above it.
const COMMON_LOW_FIRE_CONE = '06';

export interface RatedMaterial extends ConeRange {
  name: string;
}

/** Returns a warning if `cone` is above the rating of `clay`. Underfired clay does no damage. */
export function getClayWarning(clay: RatedMaterial, cone: Cone): string | null {
  if (clay.maxCone === null || compareCones(cone, clay.maxCone) <= 0) return null;
  return `${clay.name} is rated to cone ${clay.maxCone}. ${describeDifference(cone, clay.maxCone)}`;
}

/** Returns a warning if `cone` is outside the range of `glaze`. */
export function getGlazeWarning(glaze: RatedMaterial, cone: Cone): string | null {
  const bound = getExceededBound(glaze, cone);
  if (bound === null) return null;
  const range = formatConeRange(glaze)?.toLowerCase();
  return `${glaze.name} is rated for ${range}. ${describeDifference(cone, bound)}`;
}

function getExceededBound({ minCone, maxCone }: ConeRange, cone: Cone): Cone | null {
  if (maxCone !== null && compareCones(cone, maxCone) > 0) return maxCone;
  if (minCone !== null && compareCones(cone, minCone) < 0) return minCone;
  return null;
}

function describeDifference(cone: Cone, bound: Cone): string {
  const difference = subtractTemperatures(cone, bound);
  const direction = difference > 0 ? 'hotter' : 'cooler';
  if (Math.abs(difference) < LARGE_DIFFERENCE_CELSIUS) return `Cone ${cone} is ${direction}.`;
  const intendedCone = findIntendedCone(cone, bound);
  const question = intendedCone ? ` Did you mean ${intendedCone}?` : '';
  return `Cone ${cone} is much ${direction}.${question}`;
}

/**
 * Returns `cone` with a leading zero if that suits the low-fire rating `bound`. It never returns a
 * hotter cone, because a wrong guess in that direction melts the piece.
 */
function findIntendedCone(cone: Cone, bound: Cone): Cone | null {
  const candidate = `0${cone}`;
  if (!isCone(candidate) || !bound.startsWith('0') || compareCones(candidate, bound) > 0)
    return null;
  const isPlausible =
    compareCones(candidate, COMMON_LOW_FIRE_CONE) >= 0 ||
    subtractTemperatures(bound, candidate) <= LOW_FIRE_TOLERANCE_CELSIUS;
  return isPlausible ? candidate : null;
}

function subtractTemperatures(first: Cone, second: Cone): number {
  return CONE_TEMPERATURES[first].celsius - CONE_TEMPERATURES[second].celsius;
}
