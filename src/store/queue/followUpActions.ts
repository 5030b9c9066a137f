import { api, type MemoryStatus } from '../../api/generated';
import { i18n } from '../../i18n';
import type { ActionHandlers } from './types';

export interface FollowUpActionPayloads {
  setFollowUpStatus: { itemId: string; status: MemoryStatus };
}

export const followUpActionHandlers: ActionHandlers<FollowUpActionPayloads> = {
  setFollowUpStatus: {
    getSubjectId: ({ itemId }) => itemId,
    sendRequest: payload => dispatch =>
      dispatch(
        api.endpoints.updateMemoryItem.initiate(
          { itemId: payload.itemId, updateMemoryItemRequest: { status: payload.status } },
          { track: false },
        ),
      ).unwrap(),
    getFailureMessage: () => i18n.t('review.followUp.updateFailed'),
    getUndoAction: ({ itemId }) => ({
      type: 'setFollowUpStatus',
      payload: { itemId, status: 'open' },
    }),
    ignoredErrorCodes: ['memory_item_not_found'],
  },
};
