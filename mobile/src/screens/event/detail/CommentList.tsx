import { buildDeleteOp, type EventComment } from '@daybyday/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  Avatar,
  Card,
  IconButton,
  Row,
  SectionHeader,
  Stack,
  Text,
  useBusyAction,
} from '../../../components';
import { useFormatters } from '../../../format';
import { useCanEdit } from '../../../hooks/trip-list-hooks';
import { useCommitChangeSet } from '../../../hooks/edit-hooks';
import { useLiveRecords } from '../../../hooks/open-trip-hooks';
import { useUser } from '../../../hooks/session-hooks';
import { getMemberName } from '../../people/member-text';
import { ReportButton } from '../../reports/ReportButton';
import type { EventProps } from './event-props';

function CommentRow({ comment }: { comment: EventComment }): ReactElement {
  const { id, tripId, authorId, text, createdAt } = comment;
  const { formatInstant } = useFormatters();
  const canEdit = useCanEdit(tripId);
  const commitChangeSet = useCommitChangeSet(tripId);
  const { runAction, isBusy } = useBusyAction();
  const isOwn = useUser().id === authorId;
  const author = useLiveRecords(tripId, 'tripMember').find(({ userId }) => userId === authorId);
  const authorName = (author && getMemberName(author)) || 'Former companion';

  function deleteComment(): Promise<unknown> {
    return commitChangeSet({
      description: { code: 'comment_deleted' },
      buildOps: (state) => [buildDeleteOp(state, 'comment', id)],
    });
  }

  return (
    <Row gap="md" align="flex-start">
      <Avatar name={authorName} tone={isOwn ? 'accent' : 'neutral'} />
      <Stack isFlexible>
        <Text variant="captionStrong">{isOwn ? 'You' : authorName}</Text>
        <Text selectable>{text}</Text>
        <Text variant="meta">{formatInstant(Date.parse(createdAt))}</Text>
      </Stack>
      {!isOwn && <ReportButton tripId={tripId} entity="comment" recordId={id} variant="plain" />}
      {isOwn && canEdit && (
        <IconButton
          icon={Trash}
          label="Delete comment"
          variant="plain"
          isDisabled={isBusy}
          onPress={() => runAction(deleteComment)}
        />
      )}
    </Row>
  );
}

export function CommentList({ event }: EventProps): ReactElement {
  const comments = useLiveRecords(event.tripId, 'comment').filter(
    ({ eventId }) => eventId === event.id,
  );
  return (
    <>
      <SectionHeader title="Comments" detail={comments.length === 0 ? 'None yet' : undefined} />
      {comments.length > 0 && (
        <Card gap="lg">
          {comments.map((comment) => (
            <CommentRow key={comment.id} comment={comment} />
          ))}
        </Card>
      )}
    </>
  );
}
