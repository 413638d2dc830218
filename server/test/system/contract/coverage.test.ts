import {expect} from 'vitest';
import {ROUTE_EXAMPLES} from '../../../../dev/harness/routeExamples';
import {getRouteName} from '../../../../dev/harness/routeExamples/example';
import {test} from '../../support/fixtures';
import {nameExamples, prepareRequest, readOutcome} from './support';

const ROUTES_OUTSIDE_THE_CONTRACT = [
  'GET /auth/reset',
  'POST /auth/reset-form',
  'GET /openapi.json',
];

const exampleNames = ROUTE_EXAMPLES.map(({name}) => name);

test('each route that core declares has one example in dev/harness/routeExamples', () => {
  const coreModules = import.meta.glob('../../../../core/src/**/*.ts', {
    eager: true,
  });
  const routeNames = Object.values(coreModules)
    .flatMap(Object.entries)
    .filter(([exportName]) => exportName.endsWith('Routes'))
    .flatMap(([, routes]) => Object.values(routes).map(getRouteName));

  expect(exampleNames.toSorted()).toEqual(routeNames.toSorted());
});

test('the OpenAPI document lists exactly the routes that are declared', async ({
  server,
}) => {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  const servedNames = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );

  expect(servedNames.toSorted()).toEqual(
    [...exampleNames, ...ROUTES_OUTSIDE_THE_CONTRACT].toSorted(),
  );
});

test.for(nameExamples(ROUTE_EXAMPLES))(
  '%s accepts its example',
  async ([, example], {server, gym}) => {
    const {sendRequest} = await prepareRequest(server, gym, example);

    expect(await readOutcome(sendRequest())).toEqual({
      status: expect.toBeOneOf([200, 204]),
    });
  },
);
