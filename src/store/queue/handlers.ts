import { draftActionHandlers } from './draftActions';
import { followUpActionHandlers } from './followUpActions';
import { proposalActionHandlers } from './proposalActions';
import { threadActionHandlers } from './threadActions';
import type { ActionHandler, ActionHandlers, ActionPayloads, QueuedActionType } from './types';

const ACTION_HANDLERS: ActionHandlers<ActionPayloads> = {
  ...draftActionHandlers,
  ...followUpActionHandlers,
  ...proposalActionHandlers,
  ...threadActionHandlers,
};

export function getActionHandler<Type extends QueuedActionType>(
  type: Type,
): ActionHandler<ActionPayloads[Type]> {
  return ACTION_HANDLERS[type];
}
