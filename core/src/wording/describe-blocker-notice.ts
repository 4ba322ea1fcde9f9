import { applyWording, type Coded, type Wording } from '../schemas/index.ts';

interface BlockerNoticeParameters {
  date_ambiguous: unknown;
  date_outside_trip: unknown;
  place_not_found: unknown;
}

/** Why a card cannot be approved as it is. It is computed from the card, and never stored. */
export type BlockerNotice = Coded<BlockerNoticeParameters>;

const BLOCKER_NOTICE_WORDING: Wording<BlockerNoticeParameters> = {
  date_ambiguous: 'Choose the date',
  date_outside_trip: "Outside your trip's dates",
  place_not_found: 'Place not found',
};

export function describeBlockerNotice(notice: BlockerNotice): string {
  return applyWording(BLOCKER_NOTICE_WORDING, notice);
}
