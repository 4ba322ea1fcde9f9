import {
  findTrip,
  INVITE_TTL_DAYS,
  JOIN_BUTTON_LABEL,
  listLiveRecords,
  type MemberRole,
  type TripState,
} from '@daybyday/core';
import type { Block, TextDocument } from '../html/render-document.ts';
import type { LinkedTrip } from './links.service.ts';

export const INSTALL_HINT: Block = {
  kind: 'paragraph',
  text: "Don't have the app yet? Install Day By Day Trip, then come back to this page.",
};

/** Leads to the app's field for an invite. */
export const JOIN_STEPS = `sign in, tap “${JOIN_BUTTON_LABEL}” on Trips`;

/** Returns the title and the first paragraph of an invite from the trip's owner. */
export function buildInviteIntroduction(state: TripState, role: MemberRole | null): TextDocument {
  const owner = listLiveRecords(state.tripMember).find((member) => member.role === 'owner');
  const ability = role === 'editor' ? 'see and edit' : 'see';
  return {
    title: `${owner?.displayName} invited you to “${findTrip(state)?.title}”`.replace(/\s+/g, ' '),
    blocks: [{ kind: 'paragraph', text: `Join to ${ability} the plan, its map and its bookings.` }],
  };
}

export function buildInviteLinkPage({ link, url, state }: LinkedTrip, token: string): TextDocument {
  const { title, blocks } = buildInviteIntroduction(state, link.role);
  return {
    title,
    blocks: [
      ...blocks,
      { kind: 'button', text: 'Open in the app', url: `daybyday://join/${token}` },
      {
        kind: 'paragraph',
        text: `Or open Day By Day Trip on your phone, ${JOIN_STEPS} and paste this link:`,
      },
      { kind: 'link', text: url, url },
      INSTALL_HINT,
    ],
  };
}

export const EXPIRED_INVITE_PAGE: TextDocument = {
  title: 'This invite has expired',
  blocks: [
    {
      kind: 'paragraph',
      text: `An invite lasts ${INVITE_TTL_DAYS} days. Ask whoever invited you for a new one.`,
    },
  ],
};

export const UNKNOWN_LINK_PAGE: TextDocument = {
  title: "This link doesn't work",
  blocks: [
    {
      kind: 'paragraph',
      text: 'It has been turned off, or part of it is missing. Ask whoever sent it for a new one.',
    },
  ],
};
