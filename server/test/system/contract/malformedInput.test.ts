import {expect} from 'vitest';
import {ROUTE_EXAMPLES} from '../../../../dev/harness/routeExamples';
import {test} from '../../support/fixtures';
import {listMalformedValues} from './malformedValues';
import {
  listFields,
  nameExamples,
  prepareRequest,
  readOutcome,
  replaceField,
} from './support';

const MAX_JSON_BYTES = 1024 * 1024;

const selectExamples = predicate =>
  nameExamples(ROUTE_EXAMPLES.filter(({route}) => predicate(route)));

const buildRefusal = statuses => ({
  status: expect.toBeOneOf(statuses),
  code: expect.stringMatching(/^[a-z_]+$/),
  message: expect.stringMatching(/\w+ \w+/),
});

const SUCCESS = {status: expect.toBeOneOf([200, 204])};

/** Sends the example with `content` as its whole body. */
const sendRawBody = ({input, sendRequest}, contentType, content) =>
  readOutcome(
    sendRequest({...input, upload: {contentType, bytes: Buffer.from(content)}}),
  );

/** Lists each replacement of one field by one malformed value, with whether the contract allows it. */
const listMutations = (route, input) =>
  listFields(route, input).flatMap(({path}) =>
    listMalformedValues(path).map(rawValue => {
      const [part] = path;
      const isSentAsText = part !== 'body' && rawValue !== undefined;
      const value = isSentAsText ? String(rawValue) : rawValue;
      const {success} = route[part].safeParse(
        replaceField(input, path, value)[part],
      );
      return {path, value, isAllowed: success};
    }),
  );

const examplesWithFields = selectExamples(
  route => route.params || route.query || route.body,
);

test.for(examplesWithFields)(
  '%s refuses each malformed field with a message',
  async ([, example], {server, gym}) => {
    const {input, sendRequest} = await prepareRequest(server, gym, example);
    const mutations = listMutations(example.route, input).filter(
      ({isAllowed}) => !isAllowed,
    );

    expect(mutations).not.toEqual([]);
    for (const {path, value} of mutations) {
      const outcome = await readOutcome(
        sendRequest(replaceField(input, path, value)),
      );

      expect({path, value, outcome}).toEqual({
        path,
        value,
        outcome: buildRefusal(path[0] === 'params' ? [400, 404, 414] : [400]),
      });
    }
  },
);

test.for(selectExamples(route => route.query || route.body))(
  '%s accepts or refuses each extreme value, without a 500',
  async ([, example], {server, gym}) => {
    let request = await prepareRequest(server, gym, example);
    const mutations = listMutations(example.route, request.input).filter(
      ({isAllowed}) => isAllowed,
    );

    for (const {path, value} of mutations) {
      const outcome = await readOutcome(
        request.sendRequest(replaceField(request.input, path, value)),
      );

      expect.soft({path, value, outcome}).toEqual({
        path,
        value,
        outcome: expect.toBeOneOf([
          SUCCESS,
          buildRefusal([400, 401, 403, 404, 409, 429]),
        ]),
      });
      if (example.route.method !== 'GET' && outcome.status < 400) {
        request = await prepareRequest(server, gym, example);
      }
    }
  },
);

test.for(selectExamples(route => route.query?.shape.cursor))(
  '%s refuses a cursor that it did not issue',
  async ([, example], {server, gym}) => {
    const {input, sendRequest} = await prepareRequest(server, gym, example);

    expect(
      await readOutcome(
        sendRequest(replaceField(input, ['query', 'cursor'], 'page-2')),
      ),
    ).toMatchObject({status: 400, code: 'invalid_cursor'});
  },
);

test.for(selectExamples(route => route.body))(
  '%s refuses a body that is not a JSON object',
  async ([, example], {server, gym}) => {
    const request = await prepareRequest(server, gym, example);
    const bodies = [
      ['application/json', ''],
      ['application/json', 'null'],
      ['application/json', '{"name":'],
      ['application/json', '{"__proto__": {"name": "x"}}'],
      ['application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
      ['application/json', [0xff, 0xfe, 0x00]],
      ['application/pdf', '%PDF-1.4'],
      ['application/xml', '<name/>'],
      ['text/plain', 'name'],
    ];

    for (const [index, [contentType, content]] of bodies.entries()) {
      const outcome = await sendRawBody(request, contentType, content);

      expect({index, outcome}).toEqual({
        index,
        outcome: buildRefusal([400, 415]),
      });
    }
  },
);

test.for(selectExamples(route => route.upload))(
  '%s refuses a file that is empty, cut short or of another type',
  async ([, example], {server, gym}) => {
    const request = await prepareRequest(server, gym, example);
    const {contentType, bytes} = request.input.upload;

    expect([
      await sendRawBody(request, contentType, ''),
      await sendRawBody(
        request,
        contentType,
        bytes.subarray(0, bytes.length / 2),
      ),
      await sendRawBody(request, contentType, '<html></html>'),
      await sendRawBody(request, 'application/json', '{}'),
    ]).toEqual(Array(4).fill(buildRefusal([400, 415])));
  },
);

test.for(selectExamples(route => route.body || route.upload))(
  '%s refuses an oversized body',
  async ([, example], {server, gym}) => {
    const request = await prepareRequest(server, gym, example);
    const {maxBytes = MAX_JSON_BYTES, contentTypes = ['application/json']} =
      example.route.upload ?? {};

    expect(
      await sendRawBody(request, contentTypes[0], Buffer.alloc(maxBytes + 1)),
    ).toMatchObject({status: 413, code: 'too_large'});
  },
);
