import { describe, expect, test } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { fetchChanges, fetchLedger } from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';
import { ACCOUNT_OPERATIONS } from './account-operations';
import { FILE_OPERATIONS } from './file-operations';
import {
  CATEGORY_OPERATIONS,
  EXPENSE_OPERATIONS,
  GROUP_OPERATIONS,
  RULE_OPERATIONS,
} from './ledger-operations';
import { createActor, createScenario, ROLES, type Scenario } from './scenario';

const server = await setUpTestServer();

const ROWS_BY_OPERATION_ID = {
  ...ACCOUNT_OPERATIONS,
  ...GROUP_OPERATIONS,
  ...EXPENSE_OPERATIONS,
  ...CATEGORY_OPERATIONS,
  ...RULE_OPERATIONS,
  ...FILE_OPERATIONS,
};

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries<{ operationId: string }>(operationsByMethod).map(([method, { operationId }]) => ({
    operationId,
    pattern: new RegExp(`^${method} ${path.replace(/\{\w+\}/g, '[^/]+')}$`, 'i'),
  })),
);

/** Without versions: a refused batch item still increments the ledger's. */
async function readLedgerContent({ owner, ledger }: Scenario): Promise<object> {
  return {
    ...(await fetchLedger(owner, ledger)),
    ...(await fetchChanges(owner, ledger)),
    version: null,
    cursor: null,
  };
}

test('the table has one row for every operation of openapi.json', () => {
  expect(Object.keys(ROWS_BY_OPERATION_ID).sort()).toEqual(
    OPERATIONS.map(({ operationId }) => operationId).sort(),
  );
});

describe.each(Object.entries(ROWS_BY_OPERATION_ID))('%s', (operationId, row) => {
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);

  test.each(ROLES.map((role) => [role, row.policy[role]] as const))(
    '%s gets %i',
    async (role, expectedStatus) => {
      const scenario = await createScenario(server);
      const sendRequest = await row.prepare(scenario);
      const actor = await createActor(scenario, role);
      const contentBeforeRefusal =
        expectedStatus >= 400 ? await readLedgerContent(scenario) : undefined;
      const request = sendRequest(actor);

      const response = await request;

      expect(`${request.method} ${new URL(request.url).pathname}`).toMatch(
        operation?.pattern ?? operationId,
      );
      expect(row.readStatus?.(response.body) ?? response.status).toBe(expectedStatus);
      if (contentBeforeRefusal)
        expect(await readLedgerContent(scenario)).toEqual(contentBeforeRefusal);
    },
  );
});
