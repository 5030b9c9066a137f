import { draftActionHandlers } from './draftActions';
import { proposalActionHandlers } from './proposalActions';
import { threadActionHandlers } from './threadActions';
import type { ActionHandler, ActionHandlers, ActionPayloads, QueuedActionType } from './types';

const ACTION_HANDLERS: ActionHandlers<ActionPayloads> = {
  ...draftActionHandlers,
  ...proposalActionHandlers,
  ...threadActionHandlers,
};

export function getActionHandler<Type extends QueuedActionType>(
  type: Type,
): ActionHandler<ActionPayloads[Type]> {
  return ACTION_HANDLERS[type];
}
