import { rankByValue, type Candidate } from '../planning/candidate.ts';
import { sumVisitMinutes } from './visits.ts';

/** A second district with less sightseeing than this is only passed through. */
const MIN_NAMED_DISTRICT_MINUTES = 40;

function getDistrictName({ district, name }: Candidate): string {
  return district ?? name;
}

/** Names the districts in which most of the time at `sights` is spent, in visiting order. */
export function formatDistricts(sights: Candidate[], maxCount = 2): string {
  const names = [...new Set(sights.map(getDistrictName))];
  const getMinutes = (name: string): number =>
    sumVisitMinutes(sights.filter((sight) => getDistrictName(sight) === name));
  const mainNames = rankByValue(names, getMinutes)
    .slice(0, maxCount)
    .filter((name, index) => index === 0 || getMinutes(name) >= MIN_NAMED_DISTRICT_MINUTES);
  return names.filter((name) => mainNames.includes(name)).join(', then ');
}

/** Returns the parts of the day in their order, such as "Gōra · Train to Kyoto · Gion". */
export function formatTravelDayTitle(
  earlierSights: Candidate[],
  journeyTitle: string | undefined,
  laterSights: Candidate[],
): string {
  const maxCount = earlierSights.length > 0 && laterSights.length > 0 ? 1 : 2;
  const laterTitle = formatDistricts(laterSights, maxCount);
  return [
    formatDistricts(earlierSights, maxCount),
    journeyTitle,
    !journeyTitle?.endsWith(laterTitle) && laterTitle,
  ]
    .filter(Boolean)
    .join(' · ');
}
