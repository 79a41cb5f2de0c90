import type { Test } from 'supertest';
import type { ApiClient } from '../support/api-client';
import type { Role, Scenario } from './scenario';

/** The expected status for each role. */
export type Policy = Record<Role, number>;

export interface OperationRow {
  policy: Policy;
  /** Creates the rows that the request needs and returns the function that sends it. */
  prepare(scenario: Scenario): SendRequest | Promise<SendRequest>;
  /** Defaults to the HTTP status. */
  readStatus?(body: unknown): number | undefined;
}

type SendRequest = (actor: ApiClient) => Test;

export function allowUsers(status: number): Policy {
  return {
    anonymous: 401,
    nonMember: status,
    removedMember: status,
    member: status,
    author: status,
    owner: status,
    expired: status,
  };
}

export function allowAnyone(status: number): Policy {
  return { ...allowUsers(status), anonymous: status };
}

export function allowMembers(status: number): Policy {
  return { ...allowUsers(status), nonMember: 404, removedMember: 404 };
}

export function allowAuthorAndOwner(status: number): Policy {
  return { ...allowMembers(status), member: 403 };
}

export function allowOwner(status: number): Policy {
  return { ...allowAuthorAndOwner(status), author: 403 };
}

export function requireAccess(policy: Policy): Policy {
  return { ...policy, expired: 402 };
}
