import { decryptSuccessAction } from '../../src/domain/lnurl/successAction';
import { MSAT_PER_SAT } from '../../src/domain/money/units';
import { LnurlClient } from '../../src/services/lnurl/lnurlClient';
import { LnurlError } from '../../src/services/lnurl/lnurlError';
import { readVectors, VECTOR_CONTEXT } from './readVectors';

function buildResponse({ status, contentType, body }) {
  return new Response(body || null, { status, headers: { 'Content-Type': contentType } });
}

function createClient(...responses: Response[]) {
  const fetch = jest.fn(async () => responses.shift());
  return { fetch, client: new LnurlClient({ fetch, network: VECTOR_CONTEXT.network }) };
}

function describeError(error: unknown) {
  if (!(error instanceof LnurlError)) throw error;
  return { error: error.code, reason: error.reason };
}

function describeRequest(request) {
  if (request.kind !== 'pay') return { error: 'not_pay_request' };
  return {
    callback: request.callback,
    minSendableMsat: String(request.minSendableMsat),
    maxSendableMsat: String(request.maxSendableMsat),
    minSats: String(request.minSats),
    maxSats: String(request.maxSats),
    description: request.description,
    commentAllowed: request.commentAllowed,
  };
}

function describeInvoice({ invoice, successAction }) {
  return { invoice: invoice.encoded, successAction: successAction ?? null };
}

function describeUrl(text: string) {
  const { origin, pathname, searchParams } = new URL(text);
  return { origin, pathname, parameters: [...searchParams].sort() };
}

async function checkPayRequest({ requestUrl, response, expected }) {
  const { client } = createClient(buildResponse(response));

  const outcome = await client.fetchRequest(requestUrl).then(describeRequest, describeError);

  expect(outcome).toEqual(expected);
}

async function checkCallback(vector) {
  const { client, fetch } = createClient(
    Response.json(vector.payRequest),
    buildResponse(vector.response),
  );
  const request = await client.fetchRequest(vector.requestUrl);

  const outcome = await client
    .requestInvoice(request, BigInt(vector.amountMsat) / MSAT_PER_SAT, vector.comment ?? undefined)
    .then(describeInvoice, describeError);

  expect(describeUrl(fetch.mock.lastCall[0])).toEqual(describeUrl(vector.expectedCallbackUrl));
  expect(outcome).toEqual(vector.expected);
  if (vector.preimage) {
    const plaintext = decryptSuccessAction(outcome.successAction, vector.preimage);
    expect(plaintext).toEqual({ ok: true, value: vector.expectedPlaintext });
  }
}

const CHECKS_BY_STEP = { pay_request: checkPayRequest, callback: checkCallback };

jest.spyOn(Date, 'now').mockReturnValue(VECTOR_CONTEXT.nowMs);

test.each(readVectors('lnurl-pay.json'))('$id', (vector) => CHECKS_BY_STEP[vector.step](vector));
