import { defineRoute } from '../../http/route';
import { idParamsSchema } from '../ledgers/fields';
import { groupInputSchema, ledgerChangesInputSchema, ledgerSchema } from '../ledgers/schemas';
import { joinGroup } from './join';
import { joinInputSchema, memberParamsSchema, ownerInputSchema } from './schemas';
import {
  createGroup,
  deleteGroup,
  leaveGroup,
  regenerateInviteCode,
  removeMember,
  renameGroup,
  transferOwnership,
} from './service';

const OWNER_ERRORS = { 403: ['forbidden'], 404: ['ledger_not_found'], 409: ['not_a_group'] };

export const groupRoutes = [
  defineRoute({
    method: 'post',
    path: '/ledgers',
    operationId: 'createGroup',
    summary: 'Create a group with its invite code',
    body: groupInputSchema,
    status: 201,
    response: ledgerSchema,
    errors: { 402: ['access_expired'], 409: ['onboarding_required', 'ledger_limit'] },
    handle: ({ dependencies: { db, clock }, user, body }) =>
      db.transaction((tx) => createGroup(tx, user, body, clock.getNow())),
  }),
  defineRoute({
    method: 'patch',
    path: '/ledgers/{id}',
    operationId: 'renameGroup',
    summary: 'Rename a group',
    params: idParamsSchema,
    body: ledgerChangesInputSchema,
    response: ledgerSchema,
    errors: OWNER_ERRORS,
    handle: ({ dependencies: { db }, user, params, body }) =>
      db.transaction((tx) => renameGroup(tx, user.id, params.id, body.name)),
  }),
  defineRoute({
    method: 'delete',
    path: '/ledgers/{id}',
    operationId: 'deleteGroup',
    summary: 'Delete a group with all its rows',
    params: idParamsSchema,
    errors: OWNER_ERRORS,
    handle: ({ dependencies: { db, clock }, user, params }) =>
      db.transaction((tx) => deleteGroup(tx, user.id, params.id, clock.getNow())),
  }),
  defineRoute({
    method: 'post',
    path: '/ledgers/{id}/invite-code',
    operationId: 'regenerateInviteCode',
    summary: "Replace a group's invite code",
    params: idParamsSchema,
    response: ledgerSchema,
    errors: OWNER_ERRORS,
    handle: ({ dependencies: { db, clock }, user, params }) =>
      db.transaction((tx) => regenerateInviteCode(tx, user.id, params.id, clock.getNow())),
  }),
  defineRoute({
    method: 'put',
    path: '/ledgers/{id}/owner',
    operationId: 'transferOwnership',
    summary: 'Make another member the owner',
    params: idParamsSchema,
    body: ownerInputSchema,
    response: ledgerSchema,
    errors: { ...OWNER_ERRORS, 404: ['ledger_not_found', 'member_not_found'] },
    handle: ({ dependencies: { db }, user, params, body }) =>
      db.transaction((tx) => transferOwnership(tx, user.id, params.id, body.userId)),
  }),
  defineRoute({
    method: 'delete',
    path: '/ledgers/{id}/members/{userId}',
    operationId: 'removeMember',
    summary: "Remove a member, or leave the group when userId is the caller's",
    params: memberParamsSchema,
    errors: {
      403: ['forbidden'],
      404: ['ledger_not_found', 'member_not_found'],
      409: ['not_a_group', 'owner_cannot_leave'],
    },
    handle: ({ dependencies: { db, clock }, user, params }) =>
      db.transaction((tx) =>
        params.userId === user.id
          ? leaveGroup(tx, user.id, params.id, clock.getNow())
          : removeMember(tx, user.id, params.id, params.userId, clock.getNow()),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/join',
    operationId: 'joinGroup',
    summary: 'Join a group by its invite code; the fifth failure in 10 minutes locks for 15',
    body: joinInputSchema,
    response: ledgerSchema,
    errors: {
      404: ['invite_code_unknown'],
      409: ['already_member', 'group_full', 'ledger_limit', 'onboarding_required'],
      410: ['invite_code_expired'],
      429: ['join_locked'],
    },
    handle: ({ dependencies, user, body, request }) =>
      joinGroup(dependencies, user.id, body.code, request.ip),
  }),
];
