import type {
  GuideRequest,
  GuideResponse,
  PlaceReference,
  Proposal,
  ProposalInput,
  ProposedPlace,
} from '@daybyday/core';

export interface CardDecisions {
  /** The approved and pending cards that are not applied yet. */
  openProposals: Proposal[];
  rejectedPlaceIds: string[];
}

export function listUnreplacedProposals(replies: GuideResponse[]): Proposal[] {
  const replacedIds = new Set(replies.flatMap((reply) => reply.replacedProposalIds ?? []));
  return replies.flatMap((reply) => reply.proposals).filter(({ id }) => !replacedIds.has(id));
}

/** "B instead of A" and "Skip A" reject A, without a tap on its card. */
function listWithdrawnProposals(replies: GuideResponse[]): Proposal[] {
  const proposals = replies.flatMap((reply) => reply.proposals);
  return replies.flatMap(({ replacedProposalIds = [], proposals: newProposals, days = [] }) => {
    const newPlaceIds = newProposals.map(({ payload }) => payload.place?.providerPlaceId);
    const replacesOneCard = replacedProposalIds.length === 1 && days.length === 0;
    return (replacesOneCard ? proposals : []).filter(
      ({ id, payload }) =>
        id === replacedProposalIds[0] && !newPlaceIds.includes(payload.place?.providerPlaceId),
    );
  });
}

export function resolveDecisions(replies: GuideResponse[], request: GuideRequest): CardDecisions {
  const proposals = replies.flatMap((reply) => reply.proposals);
  const [openIds, rejectedIds] = [
    new Set(request.openProposalIds),
    new Set(request.rejectedProposalIds),
  ];
  return {
    openProposals: proposals.filter(({ id }) => openIds.has(id)),
    rejectedPlaceIds: listUnreplacedProposals(replies)
      .filter(({ id }) => rejectedIds.has(id))
      .concat(listWithdrawnProposals(replies))
      .flatMap(({ payload }) => payload.place?.providerPlaceId ?? []),
  };
}

/** An event with an open removal stays visible, so that the traveller can still ask to move it. */
export function isProjected({ action, payload }: Proposal): boolean {
  return action !== 'remove' && !payload.dayMove;
}

function createReference(place: ProposedPlace | null): PlaceReference | undefined {
  return place ? { ...place, id: place.providerPlaceId ?? undefined } : undefined;
}

/** Returns the one input that does what `proposal` and then `input` would; undefined if nothing remains. */
function mergeIntoProposal(
  input: ProposalInput,
  { action, payload, reason, reasonCode }: Proposal,
): ProposalInput | undefined {
  if (input.action === 'remove' || action === 'remove') {
    return action === 'add' ? undefined : input;
  }
  return {
    ...input,
    action: action === 'move' ? input.action : action,
    date: input.date ?? payload.date ?? undefined,
    event: { ...payload.event, ...input.event },
    place: input.place ?? createReference(payload.place),
    endPlace: input.endPlace ?? createReference(payload.endPlace),
    booking: payload.booking ?? undefined,
    route: payload.route,
    reason: action === 'add' && !input.place ? reason : input.reason,
    reasonCode: action === 'add' ? reasonCode : undefined,
  };
}

/** Rewrites each input that changes an open card's event as a card that replaces that one. */
export function replaceOpenCards(
  inputs: readonly ProposalInput[],
  openProposals: readonly Proposal[],
): { proposalInputs: ProposalInput[]; replacedProposalIds: string[]; cardGroupId?: string } {
  const replacedProposals = openProposals.filter(({ payload }) =>
    inputs.some(({ eventId }) => eventId === payload.eventId),
  );
  const proposalInputs = inputs.flatMap((input) => {
    const proposal = replacedProposals.findLast(({ payload }) => payload.eventId === input.eventId);
    return (proposal ? mergeIntoProposal(input, proposal) : input) ?? [];
  });
  // Alternatives need a group of their own, which is what makes them exclude each other.
  const hasAlternatives = inputs.some(({ isAlternative }) => isAlternative);
  return {
    proposalInputs,
    replacedProposalIds: replacedProposals.map(({ id }) => id),
    cardGroupId: hasAlternatives ? undefined : replacedProposals.at(0)?.groupId,
  };
}
