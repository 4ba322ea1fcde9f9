import Eye from 'lucide-react-native/icons/eye';
import { useMemo, type ReactElement } from 'react';
import { EmptyState, LoadingState, Screen } from '../../components';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useChat } from '../../guide/useChat';
import { useConversationState } from '../../guide/useConversation';
import { useCanEdit } from '../../hooks/useCanEdit';
import { useTripPlan } from '../../hooks/useTripPlan';
import { useTripState } from '../../hooks/useTripState';
import type { RouteProps } from '../../navigation/routes';
import { ApplyBar } from './ApplyBar';
import { buildChatRows } from './chat-rows';
import { ChatList } from './ChatList';
import { ConsentButton } from './ConsentButton';
import { DraftProgress } from './DraftProgress';
import { GuideBanner } from './GuideBanner';
import { MessageInput } from './MessageInput';
import { Suggestions } from './Suggestions';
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
  const latestReply = chat?.turns.at(-1)?.at(-1);
  const isDrafting = status === 'running' && task.kind === 'draft';
  const pausedDayIndex = status === 'running' ? null : (latestReply?.nextDayIndex ?? null);
  const dayIndex = isDrafting ? task.dayIndex : pausedDayIndex;
  useRouteRequest(props, chat?.turns);
  useAnnouncement(latestReply?.message.text);

  return (
    <Screen
      title="Guide"
      subtitle={title}
      body="fixed"
      action={<ConsentButton tripId={tripId} />}
      toolbar={
        dayIndex !== null && (
          <DraftProgress tripId={tripId} dayIndex={dayIndex} isRunning={isDrafting} />
        )
      }
      footer={
        <>
          {/* Apply waits for the end of a draft, so that one Undo reverts all of it. */}
          {chat && !isDrafting && <ApplyBar tripId={tripId} chat={chat} />}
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
