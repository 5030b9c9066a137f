import type { AppThunk } from '../store';
import type { DraftActionPayloads } from './draftActions';
import type { FollowUpActionPayloads } from './followUpActions';
import type { ProposalActionPayloads } from './proposalActions';
import type { ThreadActionPayloads } from './threadActions';

export type ActionPayloads = DraftActionPayloads &
  FollowUpActionPayloads &
  ProposalActionPayloads &
  ThreadActionPayloads;

export type QueuedActionType = keyof ActionPayloads;

export type NewAction<Type extends QueuedActionType = QueuedActionType> = {
  [Key in Type]: { type: Key; payload: ActionPayloads[Key] };
}[Type];

export interface ActionMetadata {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  userId: string;
  subjectId: string;
  /** A completed action stays, so that results requested before it can be corrected. */
  status: 'pending' | 'completed' | 'failed';
  attempts: number;
  /** True once a request may have reached the server. */
  wasTransmitted: boolean;
  /** Set when the server refused the action; null when it ran out of attempts. */
  errorCode: string | null;
  /** Times are epoch milliseconds. */
  createdAt: number;
  runAt: number;
  completedAt: number | null;
}

export type QueuedAction<Type extends QueuedActionType = QueuedActionType> = NewAction<Type> &
  ActionMetadata;

export interface ActionHandler<Payload> {
  /**
   * The record that the action changes. A new action replaces its subject's failed actions, and
   * pending ones of the same type.
   */
  getSubjectId(payload: Payload): string;
  /** Rejects with an `ApiError`. */
  sendRequest(payload: Payload, metadata: ActionMetadata): AppThunk<Promise<unknown>>;
  /** Omit for an action that fails without a notice. */
  getFailureMessage?(payload: Payload): string;
  /** Reverses the action on the server. Must be harmless if the action never arrived. */
  getUndoAction?(payload: Payload): NewAction;
  /** Refusals that mean there is nothing left to do. */
  ignoredErrorCodes?: string[];
  /** Keeps a failed action for Retry and Discard. By default it is removed, which rolls it back. */
  isKeptOnFailure?: boolean;
  /** Delays the action, so that a later one can replace it. */
  debounceMs?: number;
}

export type ActionHandlers<Payloads> = { [Type in keyof Payloads]: ActionHandler<Payloads[Type]> };
