import { INVITE_TTL_DAYS, type MemberRole } from '@daybyday/core';
import { formatCode } from '../common/emailed-code.ts';
import type { Block, TextDocument } from '../html/render-document.ts';

export interface InviteDetails {
  inviterName: string;
  tripTitle: string;
  role: MemberRole;
  code: string;
  publicUrl: string;
}

function buildCodeBlocks(code: string): Block[] {
  return [
    {
      kind: 'paragraph',
      text: 'Or open Day By Day Trip on your phone, sign in, choose “Join a trip” and enter this code:',
    },
    { kind: 'code', text: formatCode(code) },
  ];
}

export function buildInviteMail({
  inviterName,
  tripTitle,
  role,
  code,
  publicUrl,
}: InviteDetails): TextDocument {
  const ability = role === 'viewer' ? 'see' : 'see and edit';
  return {
    title: `${inviterName} invited you to “${tripTitle}”`.replace(/\s+/g, ' '),
    blocks: [
      { kind: 'paragraph', text: `Join to ${ability} the plan, its map and its bookings.` },
      {
        kind: 'button',
        text: 'Join the trip',
        url: `${publicUrl}/invite?code=${formatCode(code)}`,
      },
      ...buildCodeBlocks(code),
      {
        kind: 'paragraph',
        text: `The code lets one person join and lasts ${INVITE_TTL_DAYS} days. If you weren't expecting it, ignore this email.`,
      },
    ],
  };
}

export function buildInvitePage(code: string): TextDocument {
  return {
    title: "You're invited to a trip",
    blocks: [
      { kind: 'button', text: 'Open in the app', url: `daybyday://join/${formatCode(code)}` },
      ...buildCodeBlocks(code),
      {
        kind: 'paragraph',
        text: "Don't have the app yet? Install Day By Day Trip, then come back to this page.",
      },
    ],
  };
}

export const INCOMPLETE_LINK_PAGE: TextDocument = {
  title: 'This link is incomplete',
  blocks: [
    {
      kind: 'paragraph',
      text: 'Open Day By Day Trip on your phone, choose “Join a trip” and enter the code from your invitation email.',
    },
  ],
};
