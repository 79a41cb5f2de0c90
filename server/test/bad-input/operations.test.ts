import { describe, expect, test } from 'vitest';
import { convertPendingExpensesJob } from '../../src/modules/fx/jobs';
import { generateOccurrencesJob } from '../../src/modules/recurring/jobs';
import { setUpOidcTestServer } from '../support/oidc';
import { corruptInputs } from './corrupt-inputs';
import { BODY_CORRUPTIONS, HEAD_CORRUPTIONS } from './corrupt-requests';
import { generateInputs, type KnownValues } from './generate-inputs';
import { OPERATIONS, type Operation, type RequestInput } from './operations';
import { encodeRequest, sendRequest, type HttpRequest, type Outcome } from './requests';
import { createScenario, type Scenario } from './scenario';
import { INPUT_COUNT } from './settings';

/** More than the corruptions of the largest schema; an unused input sends no request. */
const CORRUPTIBLE_INPUT_COUNT = 1000;

const server = await setUpOidcTestServer();

async function sendRequests(
  operation: Operation,
  createRequests: (scenario: Scenario) => HttpRequest[],
): Promise<Outcome[]> {
  const scenario = await createScenario(server, operation);
  const outcomes: Outcome[] = [];
  for (const request of createRequests(scenario))
    outcomes.push(await sendRequest(server.url, scenario.owner.accessToken, operation, request));
  return outcomes;
}

/** Nearly always uses the known values, so that a corruption is the only fault of its request. */
function generateAcceptableInputs(
  operation: Operation,
  knownValues: KnownValues,
  inputCount: number,
): RequestInput[] {
  return generateInputs(operation, { knownValues, knownValueWeight: 1000 }, inputCount);
}

function listViolations(outcomes: Outcome[]): string[] {
  return outcomes.flatMap(({ violation }) => violation ?? []);
}

describe.each(OPERATIONS)('$operationId', (operation) => {
  const hasInput = operation.parameters !== undefined || operation.bodyType !== undefined;

  test('gives a declared response to requests generated from its schemas', async () => {
    const outcomes = await sendRequests(operation, ({ knownValues }) =>
      generateInputs(
        operation,
        { knownValues, knownValueWeight: 12 },
        hasInput ? INPUT_COUNT : 1,
      ).map((input) => encodeRequest(operation, input)),
    );

    expect(listViolations(outcomes)).toEqual([]);
    expect(outcomes.filter(({ status }) => status < 400)).not.toEqual([]);
  });

  if (!hasInput) return;

  test('gives a declared response when any one field is corrupt', async () => {
    const outcomes = await sendRequests(operation, ({ knownValues }) =>
      corruptInputs(generateAcceptableInputs(operation, knownValues, CORRUPTIBLE_INPUT_COUNT)).map(
        (input) => encodeRequest(operation, input),
      ),
    );

    expect(listViolations(outcomes)).toEqual([]);
  });

  test('gives a declared response to malformed URLs, headers and bodies', async () => {
    const corruptions = Object.values({
      ...HEAD_CORRUPTIONS,
      ...(operation.bodyType && BODY_CORRUPTIONS),
    });

    const outcomes = await sendRequests(operation, ({ knownValues }) =>
      generateAcceptableInputs(operation, knownValues, 1).flatMap((input) => {
        const request = encodeRequest(operation, input);
        const badTarget = operation.path.replace(/\{\w+\}/g, '%E0%A4%A');
        return [
          { ...request, target: badTarget },
          ...corruptions.map((corrupt) => corrupt(request)),
        ];
      }),
    );

    expect(listViolations(outcomes)).toEqual([]);
  });
});

test.each([generateOccurrencesJob, convertPendingExpensesJob])(
  'the job $name accepts the rows that those requests stored',
  async (job) => {
    await expect(job.run(server.dependencies)).resolves.toBeUndefined();
  },
);
