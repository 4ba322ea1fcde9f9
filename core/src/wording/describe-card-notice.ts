import {
  applyWording,
  type CardNotice,
  type CardNoticeParameters,
  type Wording,
} from '../schemas/index.ts';
import { BOOKING_WARNING_WORDING } from './booking-warning-wording.ts';

const CARD_NOTICE_WORDING: Wording<CardNoticeParameters> = {
  ...BOOKING_WARNING_WORDING,
  text: ({ text }) => text,
  event_is_booked: "This is booked. Changing the plan doesn't change your booking.",
  other_region: 'This is far from where you are that day.',
  keeps_date: ({ title }) => `${title} is booked or timetabled, so it keeps its date.`,
};

export function describeCardNotice(notice: CardNotice): string {
  return applyWording(CARD_NOTICE_WORDING, notice);
}

/** Words a proposal's notices. The server's sentence stands in for a missing or unknown code. */
export function describeCardNotices({
  notices,
  noticeCodes,
}: {
  notices: string[];
  noticeCodes?: CardNotice[];
}): string[] {
  return notices.map((sentence, index) => {
    const notice = noticeCodes?.[index];
    return notice && notice.code in CARD_NOTICE_WORDING ? describeCardNotice(notice) : sentence;
  });
}
