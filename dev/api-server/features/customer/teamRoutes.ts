import type {
  InvitationEffectResponse,
  InviteRequest,
  MembershipResponse,
  Policies,
  TeamNameRequest,
  TeamResponse,
  TeamTimeSavedResponse,
  UpdateMemberRequest,
} from '../../../../src/api/generated';
import type { Records } from '../../records';
import { defineRoute, findRecord, HttpError, type Route, type RouteContext } from '../../route';
import { buildTeam, DEFAULT_POLICIES, PURGE_PREVIEW } from './builders';

function requireTeam({ team }: Records): TeamResponse {
  if (!team) {
    throw new HttpError(403, 'team_role_required');
  }
  return team;
}

function clearTeam({ records }: RouteContext): void {
  records.team = null;
}

function removeReceivedInvitation({ records, params }: RouteContext): void {
  records.receivedInvitations = records.receivedInvitations.filter(({ id }) => id !== params.id);
}

export const teamRoutes: Route[] = [
  defineRoute<MembershipResponse>('GET /team', ({ records: { team, receivedInvitations } }) => ({
    team,
    receivedInvitations,
    policies: team?.policies ?? DEFAULT_POLICIES,
  })),
  defineRoute<TeamTimeSavedResponse>('GET /team/time-saved', () => ({ currentWeekMinutes: 680 })),
  defineRoute<void, TeamNameRequest>('POST /team', ({ records, body }) => {
    records.team = buildTeam(body);
  }),
  defineRoute<void, TeamNameRequest>('PATCH /team', ({ records, body }) => {
    requireTeam(records).name = body.name;
  }),
  defineRoute('DELETE /team', clearTeam),
  defineRoute('POST /team/leave', clearTeam),
  defineRoute<void, Partial<Policies>>('PATCH /team/policies', ({ records, body }) => {
    const team = requireTeam(records);
    team.policies = { ...team.policies, ...body };
  }),
  defineRoute<void, UpdateMemberRequest>(
    'PATCH /team/members/{id}',
    ({ records, params, body }) => {
      findRecord(requireTeam(records).members, params.id).role = body.role;
    },
  ),
  defineRoute('DELETE /team/members/{id}', ({ records, params }) => {
    const team = requireTeam(records);
    team.members = team.members.filter(({ id }) => id !== params.id);
  }),
  defineRoute('POST /team/members/{id}/ownership', ({ records, params }) => {
    const team = requireTeam(records);
    team.role = 'admin';
    findRecord(team.members, records.me.id).role = 'admin';
    findRecord(team.members, params.id).role = 'owner';
  }),
  defineRoute<void, InviteRequest>('POST /team/invitations', ({ records, body: { email } }) => {
    const invitedAt = new Date().toISOString();
    requireTeam(records).invitations = [{ id: email, email, invitedAt, expiresAt: invitedAt }];
  }),
  defineRoute('DELETE /team/invitations/{id}', ({ records }) => {
    requireTeam(records).invitations = [];
  }),
  defineRoute<InvitationEffectResponse>('GET /invitations/{id}/effect', () => ({
    purge: PURGE_PREVIEW,
    pausedAccountAddresses: ['alex.morgan@outlook.example'],
    disablesAutoSend: false,
  })),
  defineRoute('POST /invitations/{id}/accept', context => {
    const { teamName, policies } = findRecord(
      context.records.receivedInvitations,
      context.params.id,
    );
    context.records.team = buildTeam({ name: teamName, policies, role: 'member', members: [] });
    removeReceivedInvitation(context);
  }),
  defineRoute('POST /invitations/{id}/decline', removeReceivedInvitation),
];
