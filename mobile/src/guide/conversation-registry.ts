import { Conversation, type ConversationDependencies } from './conversation';

/** The guide conversations of one signed-in user, by trip. */
export class ConversationRegistry {
  private readonly dependencies: ConversationDependencies;
  private readonly conversationsByTripId = new Map<string, Conversation>();

  constructor(dependencies: ConversationDependencies) {
    this.dependencies = dependencies;
  }

  getConversation(tripId: string): Conversation {
    const conversation =
      this.conversationsByTripId.get(tripId) ?? new Conversation(tripId, this.dependencies);
    this.conversationsByTripId.set(tripId, conversation);
    return conversation;
  }

  cancelTasks(): void {
    this.conversationsByTripId.forEach((conversation) => conversation.cancelTask());
  }
}
