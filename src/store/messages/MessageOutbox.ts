import { createStore } from 'zustand/vanilla';
import { ApiError } from '../../api/ApiError';
import { sortBy } from '../../domain/collections';
import type { Attachment } from '../../domain/messages/thread';
import { coalesceCalls, Mutex } from '../../sync/scheduling';
import type { FamilyModule, FamilyScope } from '../FamilySession';
import { sendMessageCommand } from './messageRequests';

/** A new version must migrate the stored entries, which are the only copy. */
const FORMAT_VERSION = 1;
const DRAFT_KEY = 'messages:draft';
const OUTBOX_KEY_PREFIX = 'messages:outbox:';

export interface MessageDraft {
  body: string;
  attachment: Attachment | null;
}

interface StoredMessage extends MessageDraft {
  /** Also the idempotency key, so a retry never creates a second message. */
  id: string;
  sequenceNumber: number;
}

export interface OutgoingMessage extends StoredMessage {
  /** An acknowledged message stays until a pull contains it. */
  status: 'sending' | 'acknowledged' | 'failed';
  /** Why the server refused it, if it did. */
  refusalCode?: string;
}

const emptyDraft: MessageDraft = { body: '', attachment: null };

/** The draft and the messages that the server has not confirmed. A failed message is sent again only when the user asks. */
export class MessageOutbox implements FamilyModule {
  readonly store = createStore(() => ({ draft: emptyDraft, outgoing: [] as OutgoingMessage[] }));
  private readonly transmissions = new Mutex();
  private nextSequenceNumber = 0;
  private unsubscribe: (() => void) | undefined;

  private readonly saveDraft = coalesceCalls(() =>
    this.scope.storage.set([[DRAFT_KEY, JSON.stringify(this.store.getState().draft)]]),
  );

  constructor(private readonly scope: FamilyScope) {}

  private get outgoing(): OutgoingMessage[] {
    return this.store.getState().outgoing;
  }

  async start(): Promise<void> {
    const { storage, engine } = this.scope;
    const [draftText, entries] = await Promise.all([
      storage.get(DRAFT_KEY),
      storage.getAll(OUTBOX_KEY_PREFIX),
    ]);
    const messages = entries.map(([, text]): OutgoingMessage => ({ ...JSON.parse(text), status: 'failed' }));
    this.store.setState({
      draft: draftText ? JSON.parse(draftText) : emptyDraft,
      outgoing: sortBy(messages, ({ sequenceNumber }) => sequenceNumber),
    });
    this.nextSequenceNumber = (this.outgoing.at(-1)?.sequenceNumber ?? -1) + 1;
    this.removeConfirmed();
    this.unsubscribe = engine.store.subscribe(() => this.removeConfirmed());
  }

  stop(): void {
    this.unsubscribe?.();
  }

  countUnsent(): number {
    return this.outgoing.filter(({ status }) => status !== 'acknowledged').length;
  }

  updateDraft(changes: Partial<MessageDraft>): void {
    this.store.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
    void this.saveDraft();
  }

  /** Resolves once the message is persisted and shown. If that fails, the draft is kept. */
  async sendDraft(): Promise<void> {
    const { body, attachment } = this.store.getState().draft;
    const message: StoredMessage = {
      id: this.scope.services.createId(),
      sequenceNumber: this.nextSequenceNumber++,
      body: body.trim(),
      attachment,
    };
    await this.scope.storage.set([
      [OUTBOX_KEY_PREFIX + message.id, JSON.stringify({ ...message, formatVersion: FORMAT_VERSION })],
    ]);
    this.store.setState({ outgoing: [...this.outgoing, { ...message, status: 'sending' }] });
    // Anything typed while the message was being stored starts the next draft.
    const currentBody = this.store.getState().draft.body;
    this.updateDraft({
      body: currentBody.startsWith(body) ? currentBody.slice(body.length) : currentBody,
      attachment: null,
    });
    void this.transmit(message);
  }

  async retry(id: string): Promise<void> {
    const message = this.outgoing.find((candidate) => candidate.id === id);
    if (message?.status !== 'failed') return;
    this.updateMessage(id, { status: 'sending', refusalCode: undefined });
    await this.transmit(message);
  }

  async remove(id: string): Promise<void> {
    this.store.setState({ outgoing: this.outgoing.filter((message) => message.id !== id) });
    await this.scope.storage.remove([OUTBOX_KEY_PREFIX + id]);
  }

  /** One at a time, so messages arrive in the order in which they were sent. */
  private transmit({ id, body, attachment }: StoredMessage): Promise<void> {
    const { engine } = this.scope;
    return this.transmissions.run(async () => {
      try {
        if (attachment && engine.store.getState().waitingIds.has(attachment.refId))
          await engine.synchronize();
        await sendMessageCommand(this.scope, 'sendMessage', { id, body, attachment }, id);
        this.updateMessage(id, { status: 'acknowledged' });
      } catch (error) {
        const refusalCode = error instanceof ApiError && error.isRefusal ? error.code : undefined;
        this.updateMessage(id, { status: 'failed', refusalCode });
      }
    });
  }

  /** This also settles a message that arrived although its acknowledgement was lost. */
  private removeConfirmed(): void {
    const { messages } = this.scope.engine.store.getState().confirmed;
    for (const { id } of this.outgoing) if (messages?.[id]) void this.remove(id);
  }

  private updateMessage(id: string, changes: Partial<OutgoingMessage>): void {
    this.store.setState({
      outgoing: this.outgoing.map((message) => (message.id === id ? { ...message, ...changes } : message)),
    });
  }
}
