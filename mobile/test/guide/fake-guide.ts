import {
  buildCreateOp,
  createId,
  guideRequestSchema,
  type ApiErrorCode,
  type GuideMessage,
  type GuideRequest,
  type GuideResponse,
  type ProposalInput,
} from '@daybyday/core';
import { validateInputs } from '@daybyday/core/test/build-proposals';
import { OWNER } from '@daybyday/core/test/build-trip';
import { HttpError } from '@daybyday/core/test/in-memory-server';
import type { UploadRequest } from '../../src/platform/file-services';
import { FakeBackend } from '../fake-backend';

export interface Answer extends Pick<
  GuideResponse,
  'days' | 'replacedProposalIds' | 'nextImportOffset'
> {
  sentences?: GuideMessage['sentences'];
  text?: string;
  proposalInputs?: ProposalInput[];
  nextDayIndex?: number | null;
}

type AnswerSource = (request: GuideRequest) => Answer | Promise<Answer>;

const PAGED_GROUP_ID = createId();

/** The guide's routes on a `FakeBackend`. Each request takes the next queued answer. */
export class FakeGuide {
  readonly backend = new FakeBackend();
  private readonly replies: GuideResponse[] = [];
  private readonly answerSources: AnswerSource[] = [];

  constructor(...answers: Answer[]) {
    answers.forEach((answer) => this.queueAnswer(() => answer));
    this.backend.addRoute('GET /guide/messages', () => ({ replies: this.replies }));
    this.backend.addRoute('POST /guide/messages/:id/report', () => undefined);
    this.backend.addRoute('POST /guide', async ({ body }) => {
      const request = guideRequestSchema.parse(body);
      return this.storeReply(request, (await this.answerSources.shift()?.(request)) ?? {});
    });
  }

  queueAnswer(getAnswer: AnswerSource) {
    this.answerSources.push(getAnswer);
  }

  queueFailure(status: number, errorCode: ApiErrorCode) {
    this.queueAnswer(() => Promise.reject(new HttpError(status, errorCode)));
  }

  /** Leaves a request waiting, and returns the function that answers it. */
  queueDeferredAnswer() {
    let resolveAnswer!: (answer: Answer) => void;
    const promise = new Promise<Answer>((resolve) => {
      resolveAnswer = resolve;
    });
    this.queueAnswer(() => promise);
    return resolveAnswer;
  }

  listQuestions() {
    return this.backend.listRequests('POST /guide').map(({ body }) => body);
  }

  /** Creates the attachment's record, as the server's upload route does. */
  async storeUpload({ url, fields: { id }, fileName, mime }: UploadRequest) {
    const tripId = url.split('/').at(-2)!;
    this.backend.commitOps(tripId, (state) => [
      buildCreateOp(state, 'attachment', id, { fileName, mime }),
    ]);
    return { status: 200, body: JSON.stringify({ id, storageKey: id }) };
  }

  private storeReply(request: GuideRequest, answer: Answer): GuideResponse {
    const { text = 'Here you go.', proposalInputs = [], nextDayIndex = null } = answer;
    const { tripId, attachmentIds, draftFromDayIndex, importOffset } = request;
    const isDraftStep = draftFromDayIndex !== undefined;
    const buildMessage = (fields: Pick<GuideMessage, 'role' | 'text' | 'attachmentIds'>) => ({
      id: createId(),
      tripId,
      authorId: OWNER.id,
      createdAt: new Date(this.replies.length * 1_000).toISOString(),
      ...fields,
    });
    const { proposals } = validateInputs(this.backend.getState(tripId), proposalInputs);
    const reply = {
      userMessage:
        isDraftStep || importOffset
          ? null
          : buildMessage({ role: 'user', text: request.text, attachmentIds }),
      message: {
        ...buildMessage({ role: 'guide', text, attachmentIds: [] }),
        sentences: answer.sentences,
      },
      proposals: proposals.map((proposal) =>
        isDraftStep || answer.sentences ? { ...proposal, groupId: PAGED_GROUP_ID } : proposal,
      ),
      nextDayIndex,
      nextImportOffset: answer.nextImportOffset,
      days: answer.days,
      replacedProposalIds: answer.replacedProposalIds,
    };
    this.replies.push(reply);
    return reply;
  }
}
