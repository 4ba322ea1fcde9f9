import { shiftTime, type TravelMode } from '@daybyday/core';
import { computeRepeatPenalty, rankByValue, type Candidate } from '../planning/candidate.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import {
  allocateVisits,
  MAX_DISTRICT_COUNT,
  MAX_LEG_MINUTES,
  rankByEffort,
} from './allocate-visits.ts';
import { computeNearestMinutes, type Area } from './area.ts';
import { findMorningGap } from './morning-gaps.ts';
import {
  ESSENTIAL_EXTRA_MINUTES,
  isRepetitive,
  isWithinBudget,
  type SightBudget,
} from './sight-budget.ts';
import { tryVisit, type VisitOptions } from './try-visit.ts';
import {
  getVisitKey,
  isInDistricts,
  isMajorSight,
  listShorterVisits,
  listVisits,
  sumVisitMinutes,
  type Visit,
} from './visits.ts';

const MAX_ATTEMPTS = { mainVisit: 24, otherVisit: 8 };
/** The best this many visits are the reason for coming. */
const HIGHLIGHT_COUNT = 6;
/** Less than this is not worth making a place the day's second district. */
const MIN_DISTRICT_MINUTES = 45;
/** The travel that a minor visit may add to the day. */
const DETOUR = { minMinutes: 20, maxMinutes: 50, perVisitMinute: 0.4, perMainVisitMinute: 2 };
/** A visit of this length, such as a theme park, may run through lunch. */
const ALL_DAY_MINUTES = 240;
/** So may one of this length that would otherwise be missed. */
const LONG_VISIT_MINUTES = 150;
const MIN_FILLED_GAP_MINUTES = 60;
const MIN_VISITS_PER_LATER_DAY = 2;
const POINTS = {
  allocated: 200,
  shortlisted: 30,
  highlight: 25,
  newDistrict: -40,
  unfinishedDistrict: -45,
  perLegMinute: -1.5,
  perRoadsideMinute: -0.15,
};

/** Builds a day around the best visit that fits, then adds those of its district and of one other. */
export class SightSelector {
  /** The main one first. */
  readonly sights: Candidate[] = [];
  private readonly travelMode: TravelMode;
  private readonly visits: Visit[];
  private readonly highlights: Visit[];
  /** This day's share of the stay's best visits. */
  private readonly allocatedVisits: Visit[];
  /** The best visits that the remaining days have time for. */
  private readonly shortlist: Visit[];
  private readonly untriedVisits: Set<Visit>;
  private districtCount = 0;

  constructor(
    private readonly planner: DayPlanner,
    private readonly area: Area,
    private readonly budget: SightBudget,
  ) {
    this.travelMode = planner.plan.travelMode;
    this.visits = listVisits(area).filter(
      ({ minutes }) => minutes <= (budget.maxMinutes ?? Infinity),
    );
    this.highlights = this.visits.filter(
      ({ places }, index) => index < HIGHLIGHT_COUNT || places.some(({ isSaved }) => isSaved),
    );
    const allocatedKeys = area.isCorridor
      ? []
      : allocateVisits(area, budget, this.travelMode).map(({ places }) => getVisitKey(places[0]));
    this.allocatedVisits = this.visits.filter(({ places }) =>
      allocatedKeys.includes(getVisitKey(places[0])),
    );
    let freeMinutes = budget.minutes * area.remainingDayCount;
    this.shortlist = this.visits.filter((visit) => (freeMinutes -= visit.minutes) >= 0);
    this.untriedVisits = new Set(this.visits);
  }

  /** A drive has none. */
  addMainVisit(): void {
    const { isCorridor } = this.area;
    const visits = new Set([
      ...this.allocatedVisits,
      ...rankByEffort(this.visits, this.area, this.travelMode),
    ]);
    [...visits].slice(0, isCorridor ? 0 : MAX_ATTEMPTS.mainVisit).some((visit) => {
      const isEssential = this.isEssential(visit);
      const isLastChance = this.isLastChance(visit);
      const options = {
        isEssential,
        mayReplaceLunch: visit.minutes >= (isLastChance ? LONG_VISIT_MINUTES : ALL_DAY_MINUTES),
        maxDetourMinutes: isEssential
          ? undefined
          : DETOUR.minMinutes + visit.minutes * DETOUR.perMainVisitMinute,
      };
      this.untriedVisits.delete(visit);
      return this.listVariants(visit).some((variant) => this.addVisit(variant, options));
    });
  }

  /** Returns false if no other visit fits. */
  addNextVisit(): boolean {
    return this.rankNextVisits()
      .slice(0, MAX_ATTEMPTS.otherVisit)
      .some((visit) => this.addOtherVisit(visit));
  }

  /** Adds visits on the way, beyond the budget, while the morning has an hour with nothing to do. */
  fillMorningGaps(): void {
    const gap = findMorningGap(this.planner);
    const unplannedVisits = this.visits.filter(
      ({ places }) => !places.some(({ id }) => this.sights.some((sight) => sight.id === id)),
    );
    const hasSpareVisits =
      unplannedVisits.length > (this.area.remainingDayCount - 1) * MIN_VISITS_PER_LATER_DAY;
    if (!gap || gap.minutes < MIN_FILLED_GAP_MINUTES || !hasSpareVisits) {
      return;
    }
    const points = [...this.sights, this.area.center];
    const wasAdded = rankByValue(
      unplannedVisits.filter(
        ({ minutes, places }) =>
          minutes <= gap.minutes && !isRepetitive([...this.sights, ...places]),
      ),
      ({ score, places }) =>
        score + computeNearestMinutes(places[0], points, this.travelMode) * POINTS.perLegMinute * 2,
    )
      .slice(0, MAX_ATTEMPTS.otherVisit)
      .some((visit) =>
        this.addVisit(visit, {
          maxDetourMinutes: DETOUR.minMinutes,
          latestStart: shiftTime(gap.endTime, -visit.minutes),
        }),
      );
    if (wasAdded) {
      this.fillMorningGaps();
    }
  }

  private addOtherVisit(visit: Visit): boolean {
    this.untriedVisits.delete(visit);
    const options = {
      isEssential: this.isEssential(visit),
      maxDetourMinutes: this.getMaxDetour(visit),
    };
    return this.listVariantsWithinBudget(visit).some((variant) => this.addVisit(variant, options));
  }

  /** On its last possible day, an essential visit is shortened rather than missed. */
  private listVariants(visit: Visit): Visit[] {
    return this.isLastChance(visit) ? [visit, ...listShorterVisits(visit)] : [visit];
  }

  private listVariantsWithinBudget(visit: Visit): Visit[] {
    const extraMinutes = this.isEssential(visit) ? ESSENTIAL_EXTRA_MINUTES : 0;
    return this.listVariants(visit).filter(({ places }) =>
      isWithinBudget([...this.sights, ...places], this.budget, extraMinutes),
    );
  }

  private isLastChance(visit: Visit): boolean {
    return this.isEssential(visit) && this.area.remainingDayCount === 1;
  }

  private addVisit(visit: Visit, options: VisitOptions): boolean {
    if (!tryVisit(this.planner, visit, this.area, options)) {
      return false;
    }
    this.districtCount += Number(this.isNewDistrict(visit));
    this.sights.push(...visit.places);
    return true;
  }

  private rankNextVisits(): Visit[] {
    const { isCorridor, preferences, remainingDayCount } = this.area;
    const options = [...this.untriedVisits].filter(
      (visit) => this.listVariantsWithinBudget(visit).length > 0,
    );
    if (isCorridor) {
      return rankByValue(
        options,
        ({ score, minutes }) => score + minutes * POINTS.perRoadsideMinute,
      );
    }
    const legFactor = preferences.hasLimitedMobility ? 2 : 1;
    return rankByValue(
      options.filter((visit) => this.allocatedVisits.includes(visit) || this.isWithinReach(visit)),
      (visit) =>
        visit.score +
        (this.allocatedVisits.includes(visit) ? POINTS.allocated : 0) +
        (this.shortlist.includes(visit) ? POINTS.shortlisted : 0) +
        (this.highlights.includes(visit) ? (POINTS.highlight * 3) / remainingDayCount : 0) +
        this.getDistrictPoints(visit) +
        this.getLegMinutes(visit) * POINTS.perLegMinute * legFactor -
        computeRepeatPenalty(visit.places[0], this.sights),
    );
  }

  private isEssential(visit: Visit): boolean {
    return (
      this.allocatedVisits.includes(visit) ||
      (this.highlights.includes(visit) && visit.places.some(isMajorSight))
    );
  }

  private isNewDistrict({ places }: Visit): boolean {
    return !isInDistricts(places[0], this.sights, this.travelMode);
  }

  private getLegMinutes({ places }: Visit): number {
    return computeNearestMinutes(places[0], this.sights, this.travelMode);
  }

  /** Returns the length of the visit and of the shortlisted ones in its district. */
  private getDistrictMinutes(visit: Visit): number {
    const neighbors = this.shortlist.filter(
      (other) => other !== visit && isInDistricts(other.places[0], visit.places, this.travelMode),
    );
    return sumVisitMinutes([visit, ...neighbors].flatMap(({ places }) => places));
  }

  private isWithinReach(visit: Visit): boolean {
    if (this.getLegMinutes(visit) > MAX_LEG_MINUTES[this.travelMode]) {
      return false;
    }
    return (
      !this.isNewDistrict(visit) ||
      (this.districtCount < MAX_DISTRICT_COUNT &&
        (this.isEssential(visit) || this.getDistrictMinutes(visit) >= MIN_DISTRICT_MINUTES))
    );
  }

  /** A district with more to see than today has time for is better left to a day of its own. */
  private getDistrictPoints(visit: Visit): number {
    if (!this.isNewDistrict(visit)) {
      return 0;
    }
    const isUnfinished =
      this.area.remainingDayCount > 1 &&
      sumVisitMinutes(this.sights) + this.getDistrictMinutes(visit) > this.budget.minutes;
    return POINTS.newDistrict + (isUnfinished ? POINTS.unfinishedDistrict : 0);
  }

  private getMaxDetour(visit: Visit): number | undefined {
    const { minMinutes, maxMinutes, perVisitMinute } = DETOUR;
    if (this.allocatedVisits.includes(visit)) {
      return undefined;
    }
    return this.isEssential(visit)
      ? maxMinutes + visit.minutes * perVisitMinute
      : Math.min(minMinutes + Math.max(0, visit.minutes - 30) * perVisitMinute, maxMinutes);
  }
}
