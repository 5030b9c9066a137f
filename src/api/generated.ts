import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'health',
  'auth',
  'me',
  'reference',
  'subscription',
  'team',
  'accounts',
  'inbox',
  'thread',
  'day',
  'drafts',
  'memory',
  'brief',
  'agents',
  'insights',
  'attachments',
  'senderRules',
  'style',
  'recipients',
  'proposals',
  'offline',
  'search',
  'privacy',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
        query: queryArg => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.requestCodeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.verifyCodeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      listIdentityProviders: build.query<
        ListIdentityProvidersApiResponse,
        ListIdentityProvidersApiArg
      >({
        query: () => ({ url: `/auth/providers` }),
        providesTags: ['auth'],
      }),
      beginSocialSignIn: build.mutation<BeginSocialSignInApiResponse, BeginSocialSignInApiArg>({
        query: queryArg => ({
          url: `/auth/social/authorizations`,
          method: 'POST',
          body: queryArg.socialAuthorizationRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      completeSocialSignIn: build.mutation<
        CompleteSocialSignInApiResponse,
        CompleteSocialSignInApiArg
      >({
        query: queryArg => ({
          url: `/auth/social/verify`,
          method: 'POST',
          body: queryArg.socialSignInRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['me'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: queryArg => ({ url: `/me`, method: 'PATCH', body: queryArg.updateUserRequest }),
        invalidatesTags: ['me'],
      }),
      listHolidayRegions: build.query<ListHolidayRegionsApiResponse, ListHolidayRegionsApiArg>({
        query: () => ({ url: `/holiday-regions` }),
        providesTags: ['reference'],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>({
        query: () => ({ url: `/time-zones` }),
        providesTags: ['reference'],
      }),
      getSubscription: build.query<GetSubscriptionApiResponse, GetSubscriptionApiArg>({
        query: () => ({ url: `/subscription` }),
        providesTags: ['subscription'],
      }),
      submitReceipt: build.mutation<SubmitReceiptApiResponse, SubmitReceiptApiArg>({
        query: queryArg => ({
          url: `/subscription/receipts`,
          method: 'POST',
          body: queryArg.receiptRequest,
        }),
        invalidatesTags: ['subscription'],
      }),
      getTeamMembership: build.query<GetTeamMembershipApiResponse, GetTeamMembershipApiArg>({
        query: () => ({ url: `/team` }),
        providesTags: ['team'],
      }),
      createTeam: build.mutation<CreateTeamApiResponse, CreateTeamApiArg>({
        query: queryArg => ({ url: `/team`, method: 'POST', body: queryArg.teamNameRequest }),
        invalidatesTags: ['team'],
      }),
      dissolveTeam: build.mutation<DissolveTeamApiResponse, DissolveTeamApiArg>({
        query: () => ({ url: `/team`, method: 'DELETE' }),
        invalidatesTags: ['team'],
      }),
      renameTeam: build.mutation<RenameTeamApiResponse, RenameTeamApiArg>({
        query: queryArg => ({ url: `/team`, method: 'PATCH', body: queryArg.teamNameRequest }),
        invalidatesTags: ['team'],
      }),
      updateTeamPolicies: build.mutation<UpdateTeamPoliciesApiResponse, UpdateTeamPoliciesApiArg>({
        query: queryArg => ({
          url: `/team/policies`,
          method: 'PATCH',
          body: queryArg.updatePoliciesRequest,
        }),
        invalidatesTags: ['team'],
      }),
      leaveTeam: build.mutation<LeaveTeamApiResponse, LeaveTeamApiArg>({
        query: () => ({ url: `/team/leave`, method: 'POST' }),
        invalidatesTags: ['team'],
      }),
      changeTeamMemberRole: build.mutation<
        ChangeTeamMemberRoleApiResponse,
        ChangeTeamMemberRoleApiArg
      >({
        query: queryArg => ({
          url: `/team/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: 'PATCH',
          body: queryArg.updateMemberRequest,
        }),
        invalidatesTags: ['team'],
      }),
      removeTeamMember: build.mutation<RemoveTeamMemberApiResponse, RemoveTeamMemberApiArg>({
        query: queryArg => ({
          url: `/team/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['team'],
      }),
      transferTeamOwnership: build.mutation<
        TransferTeamOwnershipApiResponse,
        TransferTeamOwnershipApiArg
      >({
        query: queryArg => ({
          url: `/team/members/${encodeURIComponent(String(queryArg.memberId))}/ownership`,
          method: 'POST',
        }),
        invalidatesTags: ['team'],
      }),
      inviteTeamMember: build.mutation<InviteTeamMemberApiResponse, InviteTeamMemberApiArg>({
        query: queryArg => ({
          url: `/team/invitations`,
          method: 'POST',
          body: queryArg.inviteRequest,
        }),
        invalidatesTags: ['team'],
      }),
      revokeTeamInvitation: build.mutation<
        RevokeTeamInvitationApiResponse,
        RevokeTeamInvitationApiArg
      >({
        query: queryArg => ({
          url: `/team/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['team'],
      }),
      acceptTeamInvitation: build.mutation<
        AcceptTeamInvitationApiResponse,
        AcceptTeamInvitationApiArg
      >({
        query: queryArg => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.invitationId))}/accept`,
          method: 'POST',
          body: queryArg.acceptInvitationRequest,
        }),
        invalidatesTags: ['team'],
      }),
      declineTeamInvitation: build.mutation<
        DeclineTeamInvitationApiResponse,
        DeclineTeamInvitationApiArg
      >({
        query: queryArg => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.invitationId))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['team'],
      }),
      listAccounts: build.query<ListAccountsApiResponse, ListAccountsApiArg>({
        query: () => ({ url: `/accounts` }),
        providesTags: ['accounts'],
      }),
      connectAccount: build.mutation<ConnectAccountApiResponse, ConnectAccountApiArg>({
        query: queryArg => ({
          url: `/accounts`,
          method: 'POST',
          body: queryArg.connectAccountRequest,
        }),
        invalidatesTags: ['accounts', 'me', 'inbox', 'thread', 'day'],
      }),
      beginAccountAuthorization: build.mutation<
        BeginAccountAuthorizationApiResponse,
        BeginAccountAuthorizationApiArg
      >({
        query: queryArg => ({
          url: `/accounts/authorizations`,
          method: 'POST',
          body: queryArg.beginAccountAuthorizationRequest,
        }),
        invalidatesTags: ['accounts'],
      }),
      renameAccount: build.mutation<RenameAccountApiResponse, RenameAccountApiArg>({
        query: queryArg => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}`,
          method: 'PATCH',
          body: queryArg.renameAccountRequest,
        }),
        invalidatesTags: ['accounts'],
      }),
      disconnectAccount: build.mutation<DisconnectAccountApiResponse, DisconnectAccountApiArg>({
        query: queryArg => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['accounts', 'inbox', 'thread', 'drafts', 'day', 'memory', 'brief'],
      }),
      activateAccount: build.mutation<ActivateAccountApiResponse, ActivateAccountApiArg>({
        query: queryArg => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}/activate`,
          method: 'POST',
        }),
        invalidatesTags: ['accounts', 'inbox', 'thread', 'day'],
      }),
      listAgents: build.query<ListAgentsApiResponse, ListAgentsApiArg>({
        query: () => ({ url: `/agents` }),
        providesTags: ['agents'],
      }),
      updateAgents: build.mutation<UpdateAgentsApiResponse, UpdateAgentsApiArg>({
        query: queryArg => ({
          url: `/agents`,
          method: 'PATCH',
          body: queryArg.updateAgentsRequest,
        }),
        invalidatesTags: ['agents'],
      }),
      getInsights: build.query<GetInsightsApiResponse, GetInsightsApiArg>({
        query: () => ({ url: `/insights` }),
        providesTags: ['insights'],
      }),
      getTeamTimeSaved: build.query<GetTeamTimeSavedApiResponse, GetTeamTimeSavedApiArg>({
        query: () => ({ url: `/team/time-saved` }),
        providesTags: ['team'],
      }),
      archiveMessages: build.mutation<ArchiveMessagesApiResponse, ArchiveMessagesApiArg>({
        query: queryArg => ({
          url: `/messages/archive`,
          method: 'POST',
          body: queryArg.messageIdsRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['inbox'],
      }),
      unarchiveMessages: build.mutation<UnarchiveMessagesApiResponse, UnarchiveMessagesApiArg>({
        query: queryArg => ({
          url: `/messages/unarchive`,
          method: 'POST',
          body: queryArg.messageIdsRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['inbox'],
      }),
      archiveLowPriority: build.mutation<ArchiveLowPriorityApiResponse, ArchiveLowPriorityApiArg>({
        query: queryArg => ({
          url: `/messages/archive-low-priority`,
          method: 'POST',
          body: queryArg.archiveLowPriorityRequest,
        }),
        invalidatesTags: ['inbox'],
      }),
      setReadState: build.mutation<SetReadStateApiResponse, SetReadStateApiArg>({
        query: queryArg => ({
          url: `/messages/read-state`,
          method: 'POST',
          body: queryArg.readStateRequest,
        }),
        invalidatesTags: ['inbox'],
      }),
      snoozeThread: build.mutation<SnoozeThreadApiResponse, SnoozeThreadApiArg>({
        query: queryArg => ({
          url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/snooze`,
          method: 'PUT',
          body: queryArg.snoozeRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['inbox'],
      }),
      unsnoozeThread: build.mutation<UnsnoozeThreadApiResponse, UnsnoozeThreadApiArg>({
        query: queryArg => ({
          url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/snooze`,
          method: 'DELETE',
        }),
        invalidatesTags: ['inbox'],
      }),
      createAttachmentLink: build.mutation<
        CreateAttachmentLinkApiResponse,
        CreateAttachmentLinkApiArg
      >({
        query: queryArg => ({
          url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/attachments/${encodeURIComponent(String(queryArg.index))}/link`,
          method: 'POST',
        }),
        invalidatesTags: ['attachments'],
      }),
      listSenderRules: build.query<ListSenderRulesApiResponse, ListSenderRulesApiArg>({
        query: () => ({ url: `/sender-rules` }),
        providesTags: ['senderRules'],
      }),
      createSenderRule: build.mutation<CreateSenderRuleApiResponse, CreateSenderRuleApiArg>({
        query: queryArg => ({
          url: `/sender-rules`,
          method: 'POST',
          body: queryArg.createSenderRuleRequest,
        }),
        invalidatesTags: ['senderRules', 'inbox', 'thread'],
      }),
      deleteSenderRule: build.mutation<DeleteSenderRuleApiResponse, DeleteSenderRuleApiArg>({
        query: queryArg => ({
          url: `/sender-rules/${encodeURIComponent(String(queryArg.ruleId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['senderRules', 'inbox', 'thread'],
      }),
      getPerson: build.query<GetPersonApiResponse, GetPersonApiArg>({
        query: queryArg => ({ url: `/people/${encodeURIComponent(String(queryArg.address))}` }),
        providesTags: ['memory', 'senderRules'],
      }),
      listOpenCommitments: build.query<ListOpenCommitmentsApiResponse, ListOpenCommitmentsApiArg>({
        query: () => ({ url: `/commitments` }),
        providesTags: ['memory'],
      }),
      getCommitmentSummary: build.query<
        GetCommitmentSummaryApiResponse,
        GetCommitmentSummaryApiArg
      >({
        query: () => ({ url: `/commitments/summary` }),
        providesTags: ['memory'],
      }),
      updateMemoryItem: build.mutation<UpdateMemoryItemApiResponse, UpdateMemoryItemApiArg>({
        query: queryArg => ({
          url: `/memory/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'PATCH',
          body: queryArg.updateMemoryItemRequest,
        }),
        invalidatesTags: ['memory', 'inbox', 'thread'],
      }),
      deleteMemoryItem: build.mutation<DeleteMemoryItemApiResponse, DeleteMemoryItemApiArg>({
        query: queryArg => ({
          url: `/memory/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memory', 'inbox', 'thread'],
      }),
      getStyleProfile: build.query<GetStyleProfileApiResponse, GetStyleProfileApiArg>({
        query: () => ({ url: `/style` }),
        providesTags: ['style'],
      }),
      addStyleSample: build.mutation<AddStyleSampleApiResponse, AddStyleSampleApiArg>({
        query: queryArg => ({
          url: `/style/samples`,
          method: 'POST',
          body: queryArg.addStyleSampleRequest,
        }),
        invalidatesTags: ['style'],
      }),
      removeStyleSample: build.mutation<RemoveStyleSampleApiResponse, RemoveStyleSampleApiArg>({
        query: queryArg => ({
          url: `/style/samples/${encodeURIComponent(String(queryArg.sampleId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['style'],
      }),
      listSavedDrafts: build.query<ListSavedDraftsApiResponse, ListSavedDraftsApiArg>({
        query: () => ({ url: `/drafts` }),
        providesTags: ['drafts'],
      }),
      getDraftUsage: build.query<GetDraftUsageApiResponse, GetDraftUsageApiArg>({
        query: () => ({ url: `/drafts/usage` }),
        providesTags: ['drafts', 'subscription'],
      }),
      getDraft: build.query<GetDraftApiResponse, GetDraftApiArg>({
        query: queryArg => ({ url: `/drafts/${encodeURIComponent(String(queryArg.draftId))}` }),
        providesTags: ['drafts'],
      }),
      saveDraft: build.mutation<SaveDraftApiResponse, SaveDraftApiArg>({
        query: queryArg => ({
          url: `/drafts/${encodeURIComponent(String(queryArg.draftId))}`,
          method: 'PUT',
          body: queryArg.saveDraftRequest,
        }),
        invalidatesTags: ['drafts'],
      }),
      discardDraft: build.mutation<DiscardDraftApiResponse, DiscardDraftApiArg>({
        query: queryArg => ({
          url: `/drafts/${encodeURIComponent(String(queryArg.draftId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['drafts', 'inbox', 'thread'],
      }),
      generateReply: build.mutation<GenerateReplyApiResponse, GenerateReplyApiArg>({
        query: queryArg => ({
          url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/draft`,
          method: 'POST',
          body: queryArg.generateReplyRequest,
        }),
        invalidatesTags: ['drafts', 'inbox', 'thread'],
      }),
      requestFollowUpDrafts: build.mutation<
        RequestFollowUpDraftsApiResponse,
        RequestFollowUpDraftsApiArg
      >({
        query: () => ({ url: `/follow-ups/drafts`, method: 'POST' }),
        invalidatesTags: ['drafts'],
      }),
      regenerateDraft: build.mutation<RegenerateDraftApiResponse, RegenerateDraftApiArg>({
        query: queryArg => ({
          url: `/drafts/${encodeURIComponent(String(queryArg.draftId))}/regenerate`,
          method: 'POST',
          body: queryArg.regenerateDraftRequest,
        }),
        invalidatesTags: ['drafts', 'inbox', 'thread'],
      }),
      undoSend: build.mutation<UndoSendApiResponse, UndoSendApiArg>({
        query: queryArg => ({
          url: `/drafts/${encodeURIComponent(String(queryArg.draftId))}/undo`,
          method: 'POST',
        }),
        invalidatesTags: ['drafts', 'inbox', 'thread'],
      }),
      parseRecipients: build.mutation<ParseRecipientsApiResponse, ParseRecipientsApiArg>({
        query: queryArg => ({
          url: `/recipients/parse`,
          method: 'POST',
          body: queryArg.parseRecipientsRequest,
        }),
        invalidatesTags: ['recipients'],
      }),
      approveDraft: build.mutation<ApproveDraftApiResponse, ApproveDraftApiArg>({
        query: queryArg => ({
          url: `/drafts/${encodeURIComponent(String(queryArg.draftId))}/approve`,
          method: 'POST',
          body: queryArg.approveDraftRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['drafts', 'inbox', 'thread'],
      }),
      getDay: build.query<GetDayApiResponse, GetDayApiArg>({
        query: queryArg => ({
          url: `/day`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['day'],
      }),
      findTimes: build.mutation<FindTimesApiResponse, FindTimesApiArg>({
        query: queryArg => ({ url: `/proposals`, method: 'POST', body: queryArg.findTimesRequest }),
        invalidatesTags: ['proposals'],
      }),
      acceptProposal: build.mutation<AcceptProposalApiResponse, AcceptProposalApiArg>({
        query: queryArg => ({
          url: `/proposals/${encodeURIComponent(String(queryArg.proposalId))}/accept`,
          method: 'POST',
          body: queryArg.request,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['day', 'inbox', 'thread', 'brief'],
      }),
      undoAccept: build.mutation<UndoAcceptApiResponse, UndoAcceptApiArg>({
        query: queryArg => ({
          url: `/proposals/${encodeURIComponent(String(queryArg.proposalId))}/undo`,
          method: 'POST',
        }),
        invalidatesTags: ['day', 'inbox', 'thread', 'brief'],
      }),
      declineProposal: build.mutation<DeclineProposalApiResponse, DeclineProposalApiArg>({
        query: queryArg => ({
          url: `/proposals/${encodeURIComponent(String(queryArg.proposalId))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['day', 'inbox', 'thread', 'brief'],
      }),
      restoreProposal: build.mutation<RestoreProposalApiResponse, RestoreProposalApiArg>({
        query: queryArg => ({
          url: `/proposals/${encodeURIComponent(String(queryArg.proposalId))}/restore`,
          method: 'POST',
        }),
        invalidatesTags: ['day', 'inbox', 'thread', 'brief'],
      }),
      askOrganizer: build.mutation<AskOrganizerApiResponse, AskOrganizerApiArg>({
        query: queryArg => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/reschedule-request`,
          method: 'POST',
        }),
        invalidatesTags: ['drafts'],
      }),
      blockTime: build.mutation<BlockTimeApiResponse, BlockTimeApiArg>({
        query: queryArg => ({
          url: `/commitments/${encodeURIComponent(String(queryArg.commitmentId))}/block-time`,
          method: 'POST',
        }),
        invalidatesTags: ['day', 'inbox'],
      }),
      getBrief: build.query<GetBriefApiResponse, GetBriefApiArg>({
        query: () => ({ url: `/brief` }),
        providesTags: ['brief', 'inbox', 'memory', 'day'],
      }),
      generateBrief: build.mutation<GenerateBriefApiResponse, GenerateBriefApiArg>({
        query: () => ({ url: `/brief`, method: 'POST' }),
        invalidatesTags: ['brief'],
      }),
      recordBriefOpened: build.mutation<RecordBriefOpenedApiResponse, RecordBriefOpenedApiArg>({
        query: queryArg => ({
          url: `/brief/${encodeURIComponent(String(queryArg.briefId))}/opened`,
          method: 'POST',
        }),
        invalidatesTags: ['insights'],
      }),
      requestSync: build.mutation<RequestSyncApiResponse, RequestSyncApiArg>({
        query: () => ({ url: `/sync`, method: 'POST' }),
        invalidatesTags: ['inbox', 'accounts'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: queryArg => ({
          url: `/messages`,
          params: {
            accountId: queryArg.accountId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['inbox'],
      }),
      getInboxSummary: build.query<GetInboxSummaryApiResponse, GetInboxSummaryApiArg>({
        query: queryArg => ({
          url: `/messages/summary`,
          params: {
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ['inbox'],
      }),
      listReviewCards: build.query<ListReviewCardsApiResponse, ListReviewCardsApiArg>({
        query: () => ({ url: `/review` }),
        providesTags: ['inbox'],
      }),
      listSnoozedThreads: build.query<ListSnoozedThreadsApiResponse, ListSnoozedThreadsApiArg>({
        query: () => ({ url: `/threads/snoozed` }),
        providesTags: ['inbox'],
      }),
      listOfflineThreads: build.query<ListOfflineThreadsApiResponse, ListOfflineThreadsApiArg>({
        query: () => ({ url: `/threads/offline` }),
        providesTags: ['offline'],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: queryArg => ({ url: `/threads/${encodeURIComponent(String(queryArg.threadId))}` }),
        providesTags: ['thread'],
      }),
      listPersonThreads: build.query<ListPersonThreadsApiResponse, ListPersonThreadsApiArg>({
        query: queryArg => ({
          url: `/people/${encodeURIComponent(String(queryArg.address))}/threads`,
        }),
        providesTags: ['inbox'],
      }),
      searchMail: build.query<SearchMailApiResponse, SearchMailApiArg>({
        query: queryArg => ({
          url: `/search`,
          params: {
            q: queryArg.q,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['search'],
      }),
      suggestRecipients: build.query<SuggestRecipientsApiResponse, SuggestRecipientsApiArg>({
        query: queryArg => ({
          url: `/recipients/suggestions`,
          params: {
            q: queryArg.q,
          },
        }),
        providesTags: ['search'],
      }),
      getPrivacyDetails: build.query<GetPrivacyDetailsApiResponse, GetPrivacyDetailsApiArg>({
        query: () => ({ url: `/privacy` }),
        providesTags: ['privacy'],
      }),
      getRetentionPreview: build.query<GetRetentionPreviewApiResponse, GetRetentionPreviewApiArg>({
        query: queryArg => ({
          url: `/privacy/retention-preview`,
          params: {
            retentionDays: queryArg.retentionDays,
          },
        }),
        providesTags: ['privacy'],
      }),
      getInvitationEffect: build.query<GetInvitationEffectApiResponse, GetInvitationEffectApiArg>({
        query: queryArg => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.invitationId))}/effect`,
        }),
        providesTags: ['team'],
      }),
      createExportLink: build.mutation<CreateExportLinkApiResponse, CreateExportLinkApiArg>({
        query: () => ({ url: `/exports`, method: 'POST' }),
        invalidatesTags: ['privacy'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/account`, method: 'DELETE' }),
        invalidatesTags: ['privacy'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type RequestSignInCodeApiResponse =
  /** status 200 Successful Response */ RequestCodeResponse;
export type RequestSignInCodeApiArg = {
  requestCodeRequest: RequestCodeRequest;
};
export type VerifySignInCodeApiResponse = /** status 200 Successful Response */ SessionResponse;
export type VerifySignInCodeApiArg = {
  verifyCodeRequest: VerifyCodeRequest;
};
export type ListIdentityProvidersApiResponse =
  /** status 200 Successful Response */ IdentityProviderName[];
export type ListIdentityProvidersApiArg = void;
export type BeginSocialSignInApiResponse =
  /** status 200 Successful Response */ SocialAuthorizationResponse;
export type BeginSocialSignInApiArg = {
  socialAuthorizationRequest: SocialAuthorizationRequest;
};
export type CompleteSocialSignInApiResponse =
  /** status 200 Successful Response */ SocialSignInResponse;
export type CompleteSocialSignInApiArg = {
  socialSignInRequest: SocialSignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ UserResponse;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Successful Response */ UserResponse;
export type UpdateMeApiArg = {
  updateUserRequest: UpdateUserRequest;
};
export type ListHolidayRegionsApiResponse =
  /** status 200 Successful Response */ HolidayRegionResponse[];
export type ListHolidayRegionsApiArg = void;
export type ListTimeZonesApiResponse = /** status 200 Successful Response */ TimeZoneResponse[];
export type ListTimeZonesApiArg = void;
export type GetSubscriptionApiResponse = /** status 200 Successful Response */ SubscriptionResponse;
export type GetSubscriptionApiArg = void;
export type SubmitReceiptApiResponse = /** status 200 Successful Response */ SubscriptionResponse;
export type SubmitReceiptApiArg = {
  receiptRequest: ReceiptRequest;
};
export type GetTeamMembershipApiResponse = /** status 200 Successful Response */ MembershipResponse;
export type GetTeamMembershipApiArg = void;
export type CreateTeamApiResponse = unknown;
export type CreateTeamApiArg = {
  teamNameRequest: TeamNameRequest;
};
export type DissolveTeamApiResponse = unknown;
export type DissolveTeamApiArg = void;
export type RenameTeamApiResponse = unknown;
export type RenameTeamApiArg = {
  teamNameRequest: TeamNameRequest;
};
export type UpdateTeamPoliciesApiResponse = unknown;
export type UpdateTeamPoliciesApiArg = {
  updatePoliciesRequest: UpdatePoliciesRequest;
};
export type LeaveTeamApiResponse = unknown;
export type LeaveTeamApiArg = void;
export type ChangeTeamMemberRoleApiResponse = unknown;
export type ChangeTeamMemberRoleApiArg = {
  memberId: string;
  updateMemberRequest: UpdateMemberRequest;
};
export type RemoveTeamMemberApiResponse = unknown;
export type RemoveTeamMemberApiArg = {
  memberId: string;
};
export type TransferTeamOwnershipApiResponse = unknown;
export type TransferTeamOwnershipApiArg = {
  memberId: string;
};
export type InviteTeamMemberApiResponse = unknown;
export type InviteTeamMemberApiArg = {
  inviteRequest: InviteRequest;
};
export type RevokeTeamInvitationApiResponse = unknown;
export type RevokeTeamInvitationApiArg = {
  invitationId: string;
};
export type AcceptTeamInvitationApiResponse = unknown;
export type AcceptTeamInvitationApiArg = {
  invitationId: string;
  acceptInvitationRequest: AcceptInvitationRequest;
};
export type DeclineTeamInvitationApiResponse = unknown;
export type DeclineTeamInvitationApiArg = {
  invitationId: string;
};
export type ListAccountsApiResponse = /** status 200 Successful Response */ PageAccountResponse;
export type ListAccountsApiArg = void;
export type ConnectAccountApiResponse = /** status 200 Successful Response */ AccountResponse;
export type ConnectAccountApiArg = {
  connectAccountRequest: ConnectAccountRequest;
};
export type BeginAccountAuthorizationApiResponse =
  /** status 200 Successful Response */ AccountAuthorizationResponse;
export type BeginAccountAuthorizationApiArg = {
  beginAccountAuthorizationRequest: BeginAccountAuthorizationRequest;
};
export type RenameAccountApiResponse = /** status 200 Successful Response */ AccountResponse;
export type RenameAccountApiArg = {
  accountId: string;
  renameAccountRequest: RenameAccountRequest;
};
export type DisconnectAccountApiResponse = unknown;
export type DisconnectAccountApiArg = {
  accountId: string;
};
export type ActivateAccountApiResponse = /** status 200 Successful Response */ AccountResponse;
export type ActivateAccountApiArg = {
  accountId: string;
};
export type ListAgentsApiResponse = /** status 200 Successful Response */ AgentsResponse;
export type ListAgentsApiArg = void;
export type UpdateAgentsApiResponse = /** status 200 Successful Response */ AgentsResponse;
export type UpdateAgentsApiArg = {
  updateAgentsRequest: UpdateAgentsRequest;
};
export type GetInsightsApiResponse = /** status 200 Successful Response */ InsightsResponse;
export type GetInsightsApiArg = void;
export type GetTeamTimeSavedApiResponse =
  /** status 200 Successful Response */ TeamTimeSavedResponse;
export type GetTeamTimeSavedApiArg = void;
export type ArchiveMessagesApiResponse = unknown;
export type ArchiveMessagesApiArg = {
  'Idempotency-Key'?: string | null;
  messageIdsRequest: MessageIdsRequest;
};
export type UnarchiveMessagesApiResponse = unknown;
export type UnarchiveMessagesApiArg = {
  'Idempotency-Key'?: string | null;
  messageIdsRequest: MessageIdsRequest;
};
export type ArchiveLowPriorityApiResponse =
  /** status 200 Successful Response */ ArchiveLowPriorityResponse;
export type ArchiveLowPriorityApiArg = {
  archiveLowPriorityRequest: ArchiveLowPriorityRequest;
};
export type SetReadStateApiResponse = unknown;
export type SetReadStateApiArg = {
  readStateRequest: ReadStateRequest;
};
export type SnoozeThreadApiResponse = unknown;
export type SnoozeThreadApiArg = {
  threadId: string;
  'Idempotency-Key'?: string | null;
  snoozeRequest: SnoozeRequest;
};
export type UnsnoozeThreadApiResponse = unknown;
export type UnsnoozeThreadApiArg = {
  threadId: string;
};
export type CreateAttachmentLinkApiResponse =
  /** status 200 Successful Response */ AttachmentLinkResponse;
export type CreateAttachmentLinkApiArg = {
  messageId: string;
  index: number;
};
export type ListSenderRulesApiResponse = /** status 200 Successful Response */ SenderRuleResponse[];
export type ListSenderRulesApiArg = void;
export type CreateSenderRuleApiResponse = /** status 201 Successful Response */ SenderRuleResponse;
export type CreateSenderRuleApiArg = {
  createSenderRuleRequest: CreateSenderRuleRequest;
};
export type DeleteSenderRuleApiResponse = unknown;
export type DeleteSenderRuleApiArg = {
  ruleId: string;
};
export type GetPersonApiResponse = /** status 200 Successful Response */ PersonResponse;
export type GetPersonApiArg = {
  address: string;
};
export type ListOpenCommitmentsApiResponse =
  /** status 200 Successful Response */ MemoryItemResponse[];
export type ListOpenCommitmentsApiArg = void;
export type GetCommitmentSummaryApiResponse =
  /** status 200 Successful Response */ CommitmentSummaryResponse;
export type GetCommitmentSummaryApiArg = void;
export type UpdateMemoryItemApiResponse = /** status 200 Successful Response */ MemoryItemResponse;
export type UpdateMemoryItemApiArg = {
  itemId: string;
  updateMemoryItemRequest: UpdateMemoryItemRequest;
};
export type DeleteMemoryItemApiResponse = unknown;
export type DeleteMemoryItemApiArg = {
  itemId: string;
};
export type GetStyleProfileApiResponse = /** status 200 Successful Response */ StyleProfileResponse;
export type GetStyleProfileApiArg = void;
export type AddStyleSampleApiResponse = /** status 201 Successful Response */ StyleSampleResponse;
export type AddStyleSampleApiArg = {
  addStyleSampleRequest: AddStyleSampleRequest;
};
export type RemoveStyleSampleApiResponse = unknown;
export type RemoveStyleSampleApiArg = {
  sampleId: string;
};
export type ListSavedDraftsApiResponse = /** status 200 Successful Response */ DraftResponse[];
export type ListSavedDraftsApiArg = void;
export type GetDraftUsageApiResponse = /** status 200 Successful Response */ DraftUsageResponse;
export type GetDraftUsageApiArg = void;
export type GetDraftApiResponse = /** status 200 Successful Response */ DraftResponse;
export type GetDraftApiArg = {
  draftId: string;
};
export type SaveDraftApiResponse = /** status 200 Successful Response */ DraftResponse;
export type SaveDraftApiArg = {
  draftId: string;
  saveDraftRequest: SaveDraftRequest;
};
export type DiscardDraftApiResponse = unknown;
export type DiscardDraftApiArg = {
  draftId: string;
};
export type GenerateReplyApiResponse = /** status 200 Successful Response */ DraftResponse;
export type GenerateReplyApiArg = {
  threadId: string;
  generateReplyRequest: GenerateReplyRequest;
};
export type RequestFollowUpDraftsApiResponse = unknown;
export type RequestFollowUpDraftsApiArg = void;
export type RegenerateDraftApiResponse = /** status 200 Successful Response */ DraftResponse;
export type RegenerateDraftApiArg = {
  draftId: string;
  regenerateDraftRequest: RegenerateDraftRequest;
};
export type UndoSendApiResponse = /** status 200 Successful Response */ DraftResponse;
export type UndoSendApiArg = {
  draftId: string;
};
export type ParseRecipientsApiResponse =
  /** status 200 Successful Response */ ParsedRecipientsResponse;
export type ParseRecipientsApiArg = {
  parseRecipientsRequest: ParseRecipientsRequest;
};
export type ApproveDraftApiResponse = /** status 200 Successful Response */ DraftResponse;
export type ApproveDraftApiArg = {
  draftId: string;
  'Idempotency-Key'?: string | null;
  approveDraftRequest: ApproveDraftRequest;
};
export type GetDayApiResponse = /** status 200 Successful Response */ DayResponse;
export type GetDayApiArg = {
  date?: string | null;
};
export type FindTimesApiResponse = /** status 200 Successful Response */ FindTimesResponse;
export type FindTimesApiArg = {
  findTimesRequest: FindTimesRequest;
};
export type AcceptProposalApiResponse =
  /** status 200 Successful Response */ AcceptProposalResponse;
export type AcceptProposalApiArg = {
  proposalId: string;
  'Idempotency-Key'?: string | null;
  request: AcceptProposalRequest | null;
};
export type UndoAcceptApiResponse = /** status 200 Successful Response */ ProposalResponse;
export type UndoAcceptApiArg = {
  proposalId: string;
};
export type DeclineProposalApiResponse = /** status 200 Successful Response */ ProposalResponse;
export type DeclineProposalApiArg = {
  proposalId: string;
};
export type RestoreProposalApiResponse = /** status 200 Successful Response */ ProposalResponse;
export type RestoreProposalApiArg = {
  proposalId: string;
};
export type AskOrganizerApiResponse = /** status 200 Successful Response */ DraftResponse;
export type AskOrganizerApiArg = {
  eventId: string;
};
export type BlockTimeApiResponse = /** status 200 Successful Response */ FindTimesResponse;
export type BlockTimeApiArg = {
  commitmentId: string;
};
export type GetBriefApiResponse = /** status 200 Successful Response */ BriefResponse;
export type GetBriefApiArg = void;
export type GenerateBriefApiResponse = /** status 200 Successful Response */ BriefResponse;
export type GenerateBriefApiArg = void;
export type RecordBriefOpenedApiResponse = unknown;
export type RecordBriefOpenedApiArg = {
  briefId: string;
};
export type RequestSyncApiResponse = unknown;
export type RequestSyncApiArg = void;
export type ListMessagesApiResponse = /** status 200 Successful Response */ PageThreadRow;
export type ListMessagesApiArg = {
  accountId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type GetInboxSummaryApiResponse = /** status 200 Successful Response */ InboxSummary;
export type GetInboxSummaryApiArg = {
  accountId?: string | null;
};
export type ListReviewCardsApiResponse = /** status 200 Successful Response */ PageReviewCard;
export type ListReviewCardsApiArg = void;
export type ListSnoozedThreadsApiResponse = /** status 200 Successful Response */ PageThreadRow;
export type ListSnoozedThreadsApiArg = void;
export type ListOfflineThreadsApiResponse =
  /** status 200 Successful Response */ PageThreadResponse;
export type ListOfflineThreadsApiArg = void;
export type GetThreadApiResponse = /** status 200 Successful Response */ ThreadResponse;
export type GetThreadApiArg = {
  threadId: string;
};
export type ListPersonThreadsApiResponse = /** status 200 Successful Response */ PageThreadRow;
export type ListPersonThreadsApiArg = {
  address: string;
};
export type SearchMailApiResponse = /** status 200 Successful Response */ SearchResponse;
export type SearchMailApiArg = {
  q?: string;
  cursor?: string | null;
};
export type SuggestRecipientsApiResponse = /** status 200 Successful Response */ Participant[];
export type SuggestRecipientsApiArg = {
  q?: string;
};
export type GetPrivacyDetailsApiResponse =
  /** status 200 Successful Response */ PrivacyDetailsResponse;
export type GetPrivacyDetailsApiArg = void;
export type GetRetentionPreviewApiResponse =
  /** status 200 Successful Response */ PurgePreviewResponse;
export type GetRetentionPreviewApiArg = {
  retentionDays: number;
};
export type GetInvitationEffectApiResponse =
  /** status 200 Successful Response */ InvitationEffectResponse;
export type GetInvitationEffectApiArg = {
  invitationId: string;
};
export type CreateExportLinkApiResponse = /** status 200 Successful Response */ ExportLinkResponse;
export type CreateExportLinkApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type HealthResponse = {
  status: string;
};
export type ErrorResponse = {
  code: string;
  message: string;
};
export type RequestCodeResponse = {
  lifetimeMinutes: number;
};
export type RequestCodeRequest = {
  email: string;
};
export type SessionResponse = {
  token: string;
  userId: string;
  isNewUser: boolean;
};
export type VerifyCodeRequest = {
  email: string;
  code: string;
  timezone?: string;
  linkToken?: string | null;
};
export type IdentityProviderName = 'apple' | 'google' | 'microsoft';
export type SocialAuthorizationResponse = {
  authorizationUrl: string;
  flowSecret: string;
};
export type SocialAuthorizationRequest = {
  provider: IdentityProviderName;
  returnUrl: string;
};
export type EmailVerificationResponse = {
  linkToken: string;
  email: string | null;
};
export type SocialSignInResponse = {
  session: SessionResponse | null;
  emailVerification: EmailVerificationResponse | null;
};
export type SocialSignInRequest = {
  code: string;
  flowSecret: string;
  timezone?: string;
};
export type Theme = 'light' | 'dark' | 'system';
export type Role = 'owner' | 'admin' | 'member' | 'individual';
export type UserResponse = {
  id: string;
  email: string;
  name: string;
  timezone: string;
  workStart: string;
  workEnd: string;
  workingDays: number[];
  briefHour: number;
  holidayRegion: string | null;
  theme: Theme;
  teamId: string | null;
  role: Role;
  createdAt: string;
};
export type UpdateUserRequest = {
  name?: string | null;
  timezone?: string | null;
  workStart?: string | null;
  workEnd?: string | null;
  workingDays?: number[] | null;
  briefHour?: number | null;
  holidayRegion?: string | null;
  theme?: Theme | null;
};
export type HolidayRegionResponse = {
  code: string;
  name: string;
  countryName: string;
};
export type TimeZoneResponse = {
  name: string;
  countryName: string | null;
  utcOffsetMinutes: number;
};
export type Tier = 'none' | 'starter' | 'worklife';
export type BillingPeriod = 'month' | 'year';
export type SubscriptionStatus = 'active' | 'trial' | 'past_due' | 'cancelled' | 'expired';
export type TierLimitsResponse = {
  maxAccountCount: number;
  monthlyDraftCount: number | null;
  hasScheduling: boolean;
  hasTeams: boolean;
};
export type SubscriptionResponse = {
  tier: Tier;
  period: BillingPeriod | null;
  status: SubscriptionStatus | null;
  store: string | null;
  renewsAt: string | null;
  accessExpiresAt: string | null;
  accountToken: string;
  limits: TierLimitsResponse;
};
export type ReceiptRequest = {
  store: string;
  receipt: string;
};
export type Provider = 'gmail' | 'outlook';
export type Policies = {
  autoSendAllowed: boolean;
  providers: Provider[];
  retentionDays: number;
};
export type TeamMemberResponse = {
  id: string;
  name: string;
  email: string;
  role: Role;
};
export type SentInvitationResponse = {
  id: string;
  email: string;
  invitedAt: string;
  expiresAt: string;
};
export type TeamResponse = {
  id: string;
  name: string;
  role: Role;
  policies: Policies;
  memberCount: number;
  members: TeamMemberResponse[];
  invitations: SentInvitationResponse[];
};
export type ReceivedInvitationResponse = {
  id: string;
  teamName: string;
  inviterName: string | null;
  inviterEmail: string | null;
  policies: Policies;
  invitedAt: string;
  expiresAt: string;
};
export type MembershipResponse = {
  team: TeamResponse | null;
  policies: Policies;
  receivedInvitations: ReceivedInvitationResponse[];
};
export type TeamNameRequest = {
  name: string;
};
export type UpdatePoliciesRequest = {
  autoSendAllowed?: boolean | null;
  providers?: Provider[] | null;
  retentionDays?: number | null;
};
export type UpdateMemberRequest = {
  role: 'admin' | 'member';
};
export type InviteRequest = {
  email: string;
};
export type AcceptInvitationRequest = {
  policies: Policies;
};
export type AccountStatus = 'connected' | 'expired' | 'revoked' | 'error';
export type PauseReason = 'tier_limit' | 'team_policy';
export type ImportProgress = {
  importedCount: number;
  totalCount: number;
};
export type AccountResponse = {
  id: string;
  provider: Provider;
  address: string;
  aliases: string[];
  label: string;
  colorIndex: number;
  status: AccountStatus;
  pauseReason: PauseReason | null;
  isWritable: boolean;
  lastSyncAt: string | null;
  /** Null once the import is complete. */
  importProgress: ImportProgress | null;
};
export type PageAccountResponse = {
  items: AccountResponse[];
  nextCursor: string | null;
};
export type ConnectAccountRequest = {
  code: string;
};
export type AccountAuthorizationResponse = {
  authorizationUrl: string;
};
export type BeginAccountAuthorizationRequest = {
  provider: Provider;
  returnUrl: string;
  /** The account to reconnect. */
  accountId?: string | null;
};
export type RenameAccountRequest = {
  label: string;
};
export type TriageConfig = {
  priorities: string;
};
export type AgentTriageConfig = {
  enabled: boolean;
  /** The user's tier does not include this agent. */
  isLocked: boolean;
  config: TriageConfig;
};
export type DraftLength = 'short' | 'usual' | 'detailed';
export type DraftingConfig = {
  length: DraftLength;
  signature: string;
  autoSend: boolean;
  autoSendThreshold: number;
};
export type AgentDraftingConfig = {
  enabled: boolean;
  /** The user's tier does not include this agent. */
  isLocked: boolean;
  config: DraftingConfig;
};
export type SchedulerConfig = {
  durationMinutes: number;
  bufferMinutes: number;
  noticeHours: number;
};
export type AgentSchedulerConfig = {
  enabled: boolean;
  /** The user's tier does not include this agent. */
  isLocked: boolean;
  config: SchedulerConfig;
};
export type FollowUpConfig = {
  daysBeforeFollowUp: number;
};
export type AgentFollowUpConfig = {
  enabled: boolean;
  /** The user's tier does not include this agent. */
  isLocked: boolean;
  config: FollowUpConfig;
};
export type FocusConfig = {
  focusStart: string;
  focusEnd: string;
  blockMinutes: number;
  weeklyGoalHours: number;
};
export type AgentFocusConfig = {
  enabled: boolean;
  /** The user's tier does not include this agent. */
  isLocked: boolean;
  config: FocusConfig;
};
export type AgentsResponse = {
  triage: AgentTriageConfig;
  drafting: AgentDraftingConfig;
  scheduler: AgentSchedulerConfig;
  followUp: AgentFollowUpConfig;
  focusProtector: AgentFocusConfig;
  isAutoSendAllowed: boolean;
};
export type AgentUpdateTriageConfig = {
  enabled?: boolean | null;
  config?: TriageConfig | null;
};
export type AgentUpdateDraftingConfig = {
  enabled?: boolean | null;
  config?: DraftingConfig | null;
};
export type AgentUpdateSchedulerConfig = {
  enabled?: boolean | null;
  config?: SchedulerConfig | null;
};
export type AgentUpdateFollowUpConfig = {
  enabled?: boolean | null;
  config?: FollowUpConfig | null;
};
export type AgentUpdateFocusConfig = {
  enabled?: boolean | null;
  config?: FocusConfig | null;
};
export type UpdateAgentsRequest = {
  triage?: AgentUpdateTriageConfig | null;
  drafting?: AgentUpdateDraftingConfig | null;
  scheduler?: AgentUpdateSchedulerConfig | null;
  followUp?: AgentUpdateFollowUpConfig | null;
  focusProtector?: AgentUpdateFocusConfig | null;
};
export type ActionType = 'triage' | 'draft' | 'schedule' | 'brief';
export type ActionTotal = {
  actionType: ActionType;
  actionCount: number;
  minutes: number;
  minutesPerAction: number;
};
export type WeekTotal = {
  weekStart: string;
  minutes: number;
  breakdown: ActionTotal[];
};
export type InsightsResponse = {
  /** Oldest first; the last is the current week. */
  weeks: WeekTotal[];
  currentWeekMinutes: number;
};
export type TeamTimeSavedResponse = {
  currentWeekMinutes: number;
};
export type MessageIdsRequest = {
  messageIds: string[];
};
export type ArchiveLowPriorityResponse = {
  threadCount: number;
  /** Unarchive these to undo */
  messageIds: string[];
};
export type ArchiveLowPriorityRequest = {
  /** The summary's `latestLowPriorityAt`; threads with later mail stay */
  receivedUntil: string;
  accountId?: string | null;
};
export type ReadStateRequest = {
  messageIds: string[];
  isRead: boolean;
};
export type SnoozeRequest = {
  until: string;
  /** If a later message has arrived, the thread is not snoozed */
  lastSeenMessageId?: string | null;
};
export type AttachmentLinkResponse = {
  url: string;
  expiresAt: string;
};
export type SenderRuleKind = 'high' | 'low' | 'private';
export type SenderRuleResponse = {
  id: string;
  pattern: string;
  kind: SenderRuleKind;
};
export type CreateSenderRuleRequest = {
  /** An address or a domain, as typed */
  pattern: string;
  kind: SenderRuleKind;
};
export type MemoryKind = 'person' | 'thread' | 'commitment' | 'question';
export type Participant = {
  name: string;
  address: string;
};
export type CommitmentDirection = 'owed_by_user' | 'owed_to_user';
export type MemoryStatus = 'open' | 'done';
export type MemoryItemResponse = {
  id: string;
  kind: MemoryKind;
  subject: string;
  content: string;
  person: Participant;
  direction: CommitmentDirection | null;
  dueAt: string | null;
  status: MemoryStatus;
  threadId: string;
  sourceMessageId: string;
  sourceSubject: string;
  sourceAt: string;
};
export type PersonResponse = {
  name: string;
  address: string;
  priorityRule: SenderRuleResponse | null;
  privateRule: SenderRuleResponse | null;
  facts: MemoryItemResponse[];
  /** Open ones first, then done ones */
  commitments: MemoryItemResponse[];
  /** The memory items that are due a follow-up */
  followUpIds: string[];
};
export type CommitmentSummaryResponse = {
  openCount: number;
  overdueCount: number;
};
export type UpdateMemoryItemRequest = {
  content?: string | null;
  dueAt?: string | null;
  status?: MemoryStatus | null;
};
export type StyleSampleResponse = {
  id: string;
  messageId: string | null;
  text: string;
  recipientAddresses: string[];
  writtenAt: string;
};
export type StyleProfileResponse = {
  summary: string | null;
  updatedAt: string | null;
  sampleCount: number;
  minSampleCount: number;
  maxSampleCount: number;
  samples: StyleSampleResponse[];
};
export type AddStyleSampleRequest = {
  text: string;
};
export type DraftKind = 'reply' | 'follow_up' | 'forward' | 'new';
export type DraftStatus =
  | 'generating'
  | 'unavailable'
  | 'proposed'
  | 'edited'
  | 'approved'
  | 'sending'
  | 'held'
  | 'failed'
  | 'unknown'
  | 'sent'
  | 'discarded'
  | 'withdrawn';
export type Recipients = {
  to: Participant[];
  cc: Participant[];
};
export type ReplyOptions = {
  reply: Recipients;
  replyAll: Recipients | null;
};
export type Attachment = {
  index: number;
  filename: string | null;
  contentType: string;
  sizeBytes: number;
  isInline: boolean;
};
export type DraftTone = 'personal' | 'generic';
export type HoldReason = 'thread_changed' | 'approval_expired';
export type SendFailureReason =
  | 'account_unavailable'
  | 'provider_unavailable'
  | 'provider_rejected'
  | 'message_too_large'
  | 'original_missing';
export type ApprovalMode = 'one_tap' | 'auto_send' | 'preview' | 'edit';
export type DraftResponse = {
  id: string;
  kind: DraftKind;
  status: DraftStatus;
  accountId: string;
  threadId: string | null;
  sourceMessageId: string | null;
  fromAddress: string;
  to: Participant[];
  cc: Participant[];
  replyOptions: ReplyOptions | null;
  subject: string;
  body: string;
  forwardedText: string | null;
  attachments: Attachment[];
  tone: DraftTone | null;
  confidence: number | null;
  modelVersion: string | null;
  holdReason: HoldReason | null;
  failureReason: SendFailureReason | null;
  canUndo: boolean;
  sendAt: string | null;
  sentAt: string | null;
  createdAt: string;
  updatedAt: string;
  placeholders: string[];
  approvalMode: ApprovalMode | null;
};
export type DraftUsageResponse = {
  usedCount: number;
  limit: number | null;
  resetsAt: string;
};
export type RecipientInput = {
  name?: string;
  address: string;
};
export type MessageOrigin = {
  kind: 'reply' | 'forward';
  sourceMessageId: string;
};
export type AccountOrigin = {
  kind: 'new';
  accountId: string;
};
export type SaveDraftRequest = {
  body: string;
  to: RecipientInput[];
  cc: RecipientInput[];
  /** Ignored for replies. */
  subject?: string | null;
  /** Creates the draft if no draft has this ID. */
  origin?: MessageOrigin | AccountOrigin | null;
};
export type GenerateReplyRequest = {
  kind?: 'reply' | 'follow_up';
  instruction?: string | null;
};
export type InstructionPreset = 'shorter' | 'friendlier' | 'decline';
export type RegenerateDraftRequest = {
  preset?: InstructionPreset | null;
  instruction?: string | null;
};
export type ParsedRecipientsResponse = {
  recipients: Participant[];
  invalidEntries: string[];
};
export type ParseRecipientsRequest = {
  text: string;
};
export type ApproveDraftRequest = {
  body: string;
  to: RecipientInput[];
  cc: RecipientInput[];
  /** Ignored for replies. */
  subject?: string | null;
  /** Creates the draft if no draft has this ID. */
  origin?: MessageOrigin | AccountOrigin | null;
  lastSeenMessageId?: string | null;
  /** When the user tapped, for an action that was queued. */
  approvedAt?: string | null;
  sendAnyway?: boolean;
};
export type TimeRangeResponse = {
  start: string;
  end: string;
};
export type EventKind = 'meeting' | 'focus' | 'personal';
export type AttendeeResponse = 'accepted' | 'tentative' | 'declined' | 'pending';
export type Attendee = {
  name: string;
  address: string;
  response: AttendeeResponse;
  isOrganizer: boolean;
  isSelf: boolean;
};
export type RescheduleMode = 'move' | 'ask_organizer';
export type EventResponse = {
  id: string;
  accountId: string;
  providerEventId: string;
  title: string;
  location: string;
  start: string;
  end: string;
  isAllDay: boolean;
  isBusy: boolean;
  kind: EventKind;
  attendees: Attendee[];
  joinUrl: string | null;
  rescheduleMode: RescheduleMode | null;
};
export type ProposalType = 'book' | 'move' | 'protect';
export type ProposalOrigin = 'search' | 'offer' | 'mail' | 'conflict' | 'focus_goal' | 'commitment';
export type ProposalStatus = 'pending' | 'accepted' | 'declined' | 'expired' | 'failed';
export type Rationale =
  | 'longest_free_stretch'
  | 'fills_gap'
  | 'follows_meeting'
  | 'precedes_meeting'
  | 'lightest_day'
  | 'keeps_morning_free'
  | 'keeps_afternoon_free'
  | 'requested_time'
  | 'next_free_time'
  | 'before_due_date'
  | 'calendars_free';
export type ProposalFailureReason =
  'slot_taken' | 'event_changed' | 'start_passed' | 'calendar_unavailable';
export type ProposalResponse = {
  id: string;
  type: ProposalType;
  origin: ProposalOrigin;
  status: ProposalStatus;
  canAccept: boolean;
  accountId: string;
  title: string;
  attendees: Participant[];
  newStart: string;
  newEnd: string;
  rationale: Rationale;
  /** False also when availability is unknown */
  areAttendeesFree: boolean;
  eventId: string | null;
  previousStart: string | null;
  previousEnd: string | null;
  conflictingEventTitle: string | null;
  threadId: string | null;
  dueAt: string | null;
  /** The taken slot that this one replaces */
  takenStart: string | null;
  /** Undo is possible until this time */
  applyAt: string | null;
  failureReason: ProposalFailureReason | null;
};
export type DayResponse = {
  date: string;
  timezone: string;
  start: string;
  end: string;
  /** Null on days off and holidays */
  workingHours: TimeRangeResponse | null;
  holiday: string | null;
  /** False outside the dates for which calendars are copied */
  isSynced: boolean;
  events: EventResponse[];
  allDayEvents: EventResponse[];
  /** Pending, failed, and accepted but not yet on the calendar */
  proposals: ProposalResponse[];
  /** Every date that has such a proposal */
  proposalDates: string[];
};
export type NoSlotReason =
  | 'holiday'
  | 'non_working_day'
  | 'longer_than_working_hours'
  | 'too_late'
  | 'all_day_event'
  | 'fully_booked'
  | 'attendees_busy'
  | 'due_too_soon';
export type NoSlotResponse = {
  date: string;
  reason: NoSlotReason;
  /** The name of the holiday or the all-day event */
  name: string | null;
  nextAvailableDate: string | null;
};
export type FindTimesResponse = {
  items: ProposalResponse[];
  nextCursor: string | null;
  noSlot: NoSlotResponse | null;
};
export type Invitee = {
  name?: string;
  address: string;
};
export type FindTimesRequest = {
  type: ProposalType;
  /** Omit to search the coming week */
  date?: string | null;
  /** Defaults to the agent's setting; a move keeps its length */
  durationMinutes?: number | null;
  title?: string;
  attendees?: (Invitee | string)[];
  /** Defaults to the first account */
  accountId?: string | null;
  /** Required for a move */
  eventId?: string | null;
};
export type AcceptProposalResponse = {
  id: string;
  type: ProposalType;
  origin: ProposalOrigin;
  status: ProposalStatus;
  canAccept: boolean;
  accountId: string;
  title: string;
  attendees: Participant[];
  newStart: string;
  newEnd: string;
  rationale: Rationale;
  /** False also when availability is unknown */
  areAttendeesFree: boolean;
  eventId: string | null;
  previousStart: string | null;
  previousEnd: string | null;
  conflictingEventTitle: string | null;
  threadId: string | null;
  dueAt: string | null;
  /** The taken slot that this one replaces */
  takenStart: string | null;
  /** Undo is possible until this time */
  applyAt: string | null;
  failureReason: ProposalFailureReason | null;
  /** Set if the slot was taken */
  nextProposal: ProposalResponse | null;
};
export type ProposalReply = {
  body: string;
  to: RecipientInput[];
  cc: RecipientInput[];
  /** Ignored for replies. */
  subject?: string | null;
  /** Creates the draft if no draft has this ID. */
  origin?: MessageOrigin | AccountOrigin | null;
  lastSeenMessageId?: string | null;
  /** When the user tapped, for an action that was queued. */
  approvedAt?: string | null;
  sendAnyway?: boolean;
  draftId: string;
};
export type AcceptProposalRequest = {
  /** Renames a new event, without a new search */
  title?: string;
  reply?: ProposalReply | null;
};
export type BriefStatus = 'scheduled' | 'preparing' | 'ready';
export type Priority = 'high' | 'normal' | 'low';
export type MatterAction = 'reschedule' | 'book' | 'approve_draft' | 'open';
export type MatterItem = {
  threadId: string;
  title: string;
  subject: string;
  sender: Participant;
  priority: Priority;
  reason: string | null;
  action: MatterAction;
  /** Answered, archived or snoozed since generation */
  isDone: boolean;
};
export type WaitingAction = 'complete' | 'follow_up';
export type WaitingItem = {
  id: string;
  kind: MemoryKind;
  subject: string;
  content: string;
  person: Participant;
  direction: CommitmentDirection | null;
  dueAt: string | null;
  status: MemoryStatus;
  threadId: string;
  sourceMessageId: string;
  sourceSubject: string;
  sourceAt: string;
  action: WaitingAction;
};
export type NextCommitmentItem = {
  kind: 'commitment';
  commitment: MemoryItemResponse;
};
export type NextEventItem = {
  kind: 'event';
  event: EventResponse;
};
export type BriefResponse = {
  status: BriefStatus;
  id: string | null;
  date: string;
  scheduledAt: string;
  generatedAt: string | null;
  summary: string | null;
  /** Matters or Waiting changed since generation */
  isOutdated: boolean;
  /** Today's longest remaining free range */
  freeTime: TimeRangeResponse | null;
  matters: MatterItem[];
  waiting: WaitingItem[];
  next: (
    | ({
        kind: 'commitment';
      } & NextCommitmentItem)
    | ({
        kind: 'event';
      } & NextEventItem)
  )[];
};
export type MessageState = 'new' | 'actioned' | 'archived';
export type RankingStatus = 'ranked' | 'pending' | 'not_ranked' | 'off';
export type SuggestedAction = 'resolve_send' | 'reschedule' | 'book' | 'approve_draft' | 'archive';
export type ThreadRow = {
  id: string;
  accountId: string;
  threadId: string;
  providerMessageId: string;
  from: string;
  to: string[];
  /** The sender, or a sent message's recipient */
  correspondent: Participant;
  subject: string;
  snippet: string;
  receivedAt: string;
  state: MessageState;
  isOutgoing: boolean;
  hasAttachments: boolean;
  priority: Priority;
  priorityScore: number | null;
  reason: string | null;
  rankingStatus: RankingStatus;
  /** Counted in the summary's `needsYouCount` */
  needsYou: boolean;
  isOlder: boolean;
  isRead: boolean;
  isReadOnly: boolean;
  isOnHome: boolean;
  snoozedUntil: string | null;
  /** When the thread returned from a snooze */
  wokenAt: string | null;
  messageCount: number;
  /** The IDs that Archive and its Undo name */
  messageIds: string[];
  /** The `lastSeenMessageId` of Approve and Snooze */
  latestMessageId: string;
  suggestedAction: SuggestedAction;
  approvalMode: ApprovalMode | null;
  draft: DraftResponse | null;
  /** If set, `draft` goes with its accept */
  proposal: ProposalResponse | null;
};
export type PageThreadRow = {
  items: ThreadRow[];
  nextCursor: string | null;
};
export type InboxSummary = {
  /** Above the divider: high priority or awaiting a reply */
  needsYouCount: number;
  olderHighPriorityCount: number;
  /** Without read-only accounts */
  lowPriorityCount: number;
  latestLowPriorityAt: string | null;
  snoozedCount: number;
  /** Moves that resolve overlapping events, which have no row */
  conflictProposals: ProposalResponse[];
  /** Proposals that could not be applied, and replacements for taken slots */
  failedProposals: ProposalResponse[];
};
export type ReviewCardKind = 'draft' | 'proposal' | 'follow_up';
export type FollowUpKind = 'overdue_commitment' | 'unanswered_question';
export type FollowUpResponse = {
  /** The memory item; marking it done dismisses the follow-up */
  id: string;
  kind: FollowUpKind;
  threadId: string;
  accountId: string;
  threadSubject: string;
  person: Participant;
  content: string;
  /** When the commitment was due or the question was sent */
  since: string;
};
export type ReviewCard = {
  /** The thread's ID, or that of a proposal without a thread */
  id: string;
  kind: ReviewCardKind;
  accountId: string;
  /** Holds the draft */
  thread: ThreadRow | null;
  /** The text of the message that `thread` describes */
  requestText: string;
  proposal: ProposalResponse | null;
  followUp: FollowUpResponse | null;
};
export type PageReviewCard = {
  items: ReviewCard[];
  nextCursor: string | null;
};
export type MessageCategory = 'personal' | 'bulk' | 'auto_reply' | 'bounce';
export type MessageNotice = 'unparsable' | 'too_large' | 'too_complex' | 'truncated';
export type MessageResponse = {
  id: string;
  from: string;
  fromName: string;
  to: Participant[];
  cc: Participant[];
  subject: string;
  snippet: string;
  receivedAt: string;
  isOutgoing: boolean;
  isRead: boolean;
  state: MessageState;
  category: MessageCategory;
  /** Without quoted history */
  text: string;
  quotedText: string;
  /** A sanitised fragment; only for designed mail */
  html: string | null;
  hasRemoteImages: boolean;
  attachments: Attachment[];
  notice: MessageNotice | null;
};
export type ThreadMemoryResponse = {
  person: Participant | null;
  summary: MemoryItemResponse | null;
  facts: MemoryItemResponse[];
  /** Open ones first, then done ones */
  commitments: MemoryItemResponse[];
};
export type ReplyDefaults = {
  sourceMessageId: string;
  fromAddress: string;
  subject: string;
  replyOptions: ReplyOptions;
};
export type ThreadResponse = {
  id: string;
  accountId: string;
  threadId: string;
  providerMessageId: string;
  from: string;
  to: string[];
  /** The sender, or a sent message's recipient */
  correspondent: Participant;
  subject: string;
  snippet: string;
  receivedAt: string;
  state: MessageState;
  isOutgoing: boolean;
  hasAttachments: boolean;
  priority: Priority;
  priorityScore: number | null;
  reason: string | null;
  rankingStatus: RankingStatus;
  /** Counted in the summary's `needsYouCount` */
  needsYou: boolean;
  isOlder: boolean;
  isRead: boolean;
  isReadOnly: boolean;
  isOnHome: boolean;
  snoozedUntil: string | null;
  /** When the thread returned from a snooze */
  wokenAt: string | null;
  messageCount: number;
  /** The IDs that Archive and its Undo name */
  messageIds: string[];
  /** The `lastSeenMessageId` of Approve and Snooze */
  latestMessageId: string;
  suggestedAction: SuggestedAction;
  approvalMode: ApprovalMode | null;
  draft: DraftResponse | null;
  /** If set, `draft` goes with its accept */
  proposal: ProposalResponse | null;
  /** Oldest first */
  messages: MessageResponse[];
  memory: ThreadMemoryResponse;
  replyDefaults: ReplyDefaults | null;
};
export type PageThreadResponse = {
  items: ThreadResponse[];
  nextCursor: string | null;
};
export type TextSegment = {
  text: string;
  isMatch: boolean;
};
export type SearchResult = {
  id: string;
  threadId: string;
  accountId: string;
  /** The sender, or a sent message's recipient */
  correspondent: Participant;
  subject: string;
  receivedAt: string;
  isOutgoing: boolean;
  state: MessageState;
  hasAttachments: boolean;
  correspondentSegments: TextSegment[];
  subjectSegments: TextSegment[];
  excerptSegments: TextSegment[];
};
export type SearchResponse = {
  items: SearchResult[];
  nextCursor: string | null;
  /** Empty after the first page */
  people: Participant[];
  /** How far back the copy of the inboxes reaches; null without an account */
  searchableSince: string | null;
};
export type PrivacyDetailsResponse = {
  aiServiceName: string;
  aiRegion: string;
  defaultRetentionDays: number;
  termsUrl: string;
  privacyPolicyUrl: string;
};
export type PurgePreviewResponse = {
  cutoff: string;
  messageCount: number;
  draftCount: number;
  eventCount: number;
  briefCount: number;
  memoryItemCount: number;
  styleSampleCount: number;
};
export type InvitationEffectResponse = {
  purge: PurgePreviewResponse;
  pausedAccountAddresses: string[];
  disablesAutoSend: boolean;
};
export type ExportLinkResponse = {
  url: string;
  expiresAt: string;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useListIdentityProvidersQuery,
  useLazyListIdentityProvidersQuery,
  useBeginSocialSignInMutation,
  useCompleteSocialSignInMutation,
  useSignOutMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useListHolidayRegionsQuery,
  useLazyListHolidayRegionsQuery,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
  useGetSubscriptionQuery,
  useLazyGetSubscriptionQuery,
  useSubmitReceiptMutation,
  useGetTeamMembershipQuery,
  useLazyGetTeamMembershipQuery,
  useCreateTeamMutation,
  useDissolveTeamMutation,
  useRenameTeamMutation,
  useUpdateTeamPoliciesMutation,
  useLeaveTeamMutation,
  useChangeTeamMemberRoleMutation,
  useRemoveTeamMemberMutation,
  useTransferTeamOwnershipMutation,
  useInviteTeamMemberMutation,
  useRevokeTeamInvitationMutation,
  useAcceptTeamInvitationMutation,
  useDeclineTeamInvitationMutation,
  useListAccountsQuery,
  useLazyListAccountsQuery,
  useConnectAccountMutation,
  useBeginAccountAuthorizationMutation,
  useRenameAccountMutation,
  useDisconnectAccountMutation,
  useActivateAccountMutation,
  useListAgentsQuery,
  useLazyListAgentsQuery,
  useUpdateAgentsMutation,
  useGetInsightsQuery,
  useLazyGetInsightsQuery,
  useGetTeamTimeSavedQuery,
  useLazyGetTeamTimeSavedQuery,
  useArchiveMessagesMutation,
  useUnarchiveMessagesMutation,
  useArchiveLowPriorityMutation,
  useSetReadStateMutation,
  useSnoozeThreadMutation,
  useUnsnoozeThreadMutation,
  useCreateAttachmentLinkMutation,
  useListSenderRulesQuery,
  useLazyListSenderRulesQuery,
  useCreateSenderRuleMutation,
  useDeleteSenderRuleMutation,
  useGetPersonQuery,
  useLazyGetPersonQuery,
  useListOpenCommitmentsQuery,
  useLazyListOpenCommitmentsQuery,
  useGetCommitmentSummaryQuery,
  useLazyGetCommitmentSummaryQuery,
  useUpdateMemoryItemMutation,
  useDeleteMemoryItemMutation,
  useGetStyleProfileQuery,
  useLazyGetStyleProfileQuery,
  useAddStyleSampleMutation,
  useRemoveStyleSampleMutation,
  useListSavedDraftsQuery,
  useLazyListSavedDraftsQuery,
  useGetDraftUsageQuery,
  useLazyGetDraftUsageQuery,
  useGetDraftQuery,
  useLazyGetDraftQuery,
  useSaveDraftMutation,
  useDiscardDraftMutation,
  useGenerateReplyMutation,
  useRequestFollowUpDraftsMutation,
  useRegenerateDraftMutation,
  useUndoSendMutation,
  useParseRecipientsMutation,
  useApproveDraftMutation,
  useGetDayQuery,
  useLazyGetDayQuery,
  useFindTimesMutation,
  useAcceptProposalMutation,
  useUndoAcceptMutation,
  useDeclineProposalMutation,
  useRestoreProposalMutation,
  useAskOrganizerMutation,
  useBlockTimeMutation,
  useGetBriefQuery,
  useLazyGetBriefQuery,
  useGenerateBriefMutation,
  useRecordBriefOpenedMutation,
  useRequestSyncMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useGetInboxSummaryQuery,
  useLazyGetInboxSummaryQuery,
  useListReviewCardsQuery,
  useLazyListReviewCardsQuery,
  useListSnoozedThreadsQuery,
  useLazyListSnoozedThreadsQuery,
  useListOfflineThreadsQuery,
  useLazyListOfflineThreadsQuery,
  useGetThreadQuery,
  useLazyGetThreadQuery,
  useListPersonThreadsQuery,
  useLazyListPersonThreadsQuery,
  useSearchMailQuery,
  useLazySearchMailQuery,
  useSuggestRecipientsQuery,
  useLazySuggestRecipientsQuery,
  useGetPrivacyDetailsQuery,
  useLazyGetPrivacyDetailsQuery,
  useGetRetentionPreviewQuery,
  useLazyGetRetentionPreviewQuery,
  useGetInvitationEffectQuery,
  useLazyGetInvitationEffectQuery,
  useCreateExportLinkMutation,
  useDeleteAccountMutation,
} = injectedRtkApi;
