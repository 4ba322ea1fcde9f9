import { INVITE_TTL_DAYS, type MemberRole, type TripState } from '@daybyday/core';
import { formatCode } from '../common/emailed-code.ts';
import type { Block, TextDocument } from '../html/render-document.ts';
import { buildInviteIntroduction, INSTALL_HINT, JOIN_STEPS } from '../links/link-documents.ts';

export interface InviteDetails {
  state: TripState;
  role: MemberRole;
  code: string;
  publicUrl: string;
}

function buildCodeBlocks(code: string): Block[] {
  return [
    {
      kind: 'paragraph',
      text: `Or open Day By Day Trip on your phone, ${JOIN_STEPS} and enter this code:`,
    },
    { kind: 'code', text: formatCode(code) },
  ];
}

export function buildInviteMail({ state, role, code, publicUrl }: InviteDetails): TextDocument {
  const { title, blocks } = buildInviteIntroduction(state, role);
  return {
    title,
    blocks: [
      ...blocks,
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
      INSTALL_HINT,
    ],
  };
}

export const INCOMPLETE_LINK_PAGE: TextDocument = {
  title: 'This link is incomplete',
  blocks: [
    {
      kind: 'paragraph',
      text: `Open Day By Day Trip on your phone, ${JOIN_STEPS} and enter the code from your invitation email.`,
    },
  ],
};
