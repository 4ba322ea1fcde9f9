import { describeMessage } from '@daybyday/core';
import Eye from 'lucide-react-native/icons/eye';
import { useMemo, type ReactElement } from 'react';
import { EmptyState, LoadingState, Screen } from '../../components';
import { useAnnouncement } from '../../components/useAnnouncement';
import { findImportPosition, findPausedImport } from '../../guide/imports';
import { useChat, useConversationState } from '../../hooks/guide-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { ApplyBar } from './cards/ApplyBar';
import { buildChatRows } from './chat/chat-rows';
import { ChatList } from './chat/ChatList';
import { ConsentButton } from './ConsentButton';
import { DraftProgress } from './chat/DraftProgress';
import { ImportProgress } from './chat/ImportProgress';
import { GuideBanner } from './GuideBanner';
import { MessageInput } from './composer/MessageInput';
import { Suggestions } from './chat/Suggestions';
import { useOpenFinishedDraft } from './useOpenFinishedDraft';
import { useRouteRequest } from './useRouteRequest';

function GuideChat(props: RouteProps<'Guide'>): ReactElement {
  const { tripId } = props.route.params;
  const { title } = useTripPlan(tripId);
  const state = useTripState(tripId);
  const chat = useChat(tripId);
  const conversationState = useConversationState(tripId);
  const rows = useMemo(
    () => (chat ? buildChatRows(state, chat.turns, conversationState) : []),
    [chat, conversationState, state],
  );
  const { status, task } = conversationState;
  const latestTurn = chat?.turns.at(-1) ?? [];
  const latestReply = latestTurn.at(-1);
  const replies = chat?.turns.flat() ?? [];
  const isDrafting = status === 'running' && task.kind === 'draft';
  const pausedDayIndex = status === 'running' ? null : (latestReply?.nextDayIndex ?? null);
  const dayIndex = isDrafting ? task.dayIndex : pausedDayIndex;
  const isImporting = status === 'running' && task.kind === 'import';
  const importPosition = isImporting
    ? findImportPosition(replies, task.offset)
    : status !== 'running' && findPausedImport(latestTurn, replies);
  // An import's later pages add cards and say nothing new.
  const announcedMessage = (latestReply?.message.sentences ? latestTurn[0] : latestReply)?.message;
  useRouteRequest(props, chat?.turns);
  useOpenFinishedDraft(tripId, chat?.turns.at(-1));
  useAnnouncement(announcedMessage && describeMessage(announcedMessage));

  return (
    <Screen
      title="Guide"
      subtitle={title}
      body="fixed"
      action={<ConsentButton tripId={tripId} />}
      toolbar={
        importPosition ? (
          <ImportProgress tripId={tripId} position={importPosition} isRunning={isImporting} />
        ) : (
          dayIndex !== null && (
            <DraftProgress tripId={tripId} dayIndex={dayIndex} isRunning={isDrafting} />
          )
        )
      }
      footer={
        <>
          {/* Apply waits for the end of a draft or an import, so that one Undo reverts all of it. */}
          {chat && !isDrafting && !isImporting && <ApplyBar tripId={tripId} chat={chat} />}
          <GuideBanner tripId={tripId} />
          {chat && <MessageInput tripId={tripId} />}
        </>
      }
    >
      {!chat && <LoadingState message="Opening your conversation" />}
      {chat && rows.length === 0 && <Suggestions tripId={tripId} />}
      {chat && rows.length > 0 && <ChatList tripId={tripId} rows={rows} reviewer={chat.reviewer} />}
    </Screen>
  );
}

export function GuideScreen(props: RouteProps<'Guide'>): ReactElement {
  const { tripId } = props.route.params;
  const { title } = useTripPlan(tripId);
  if (useCanEdit(tripId)) {
    return <GuideChat {...props} />;
  }
  return (
    <Screen title="Guide" subtitle={title}>
      <EmptyState
        icon={Eye}
        tone="neutral"
        title="The guide is for editors"
        message="It proposes changes to the plan, and you can only view this trip. Ask the owner to make you an editor."
      />
    </Screen>
  );
}
