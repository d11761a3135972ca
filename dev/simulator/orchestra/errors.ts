import { ValidationError } from 'yup';

import type { Reply } from './records';

export function buildErrorReply(status: Reply['status'], code: string, message: string): Reply {
  return { status, body: { error: { code, message } } };
}

export class OrchestraError extends Error {
  readonly reply: Reply;

  constructor(status: Reply['status'], code: string, message: string) {
    super(message);
    this.reply = buildErrorReply(status, code, message);
  }
}

/** Runs `handle`, and turns a rejection of the request into Orchestra's error envelope. */
export function catchRejection(handle: () => Reply): Reply {
  try {
    return handle();
  } catch (error) {
    if (error instanceof OrchestraError) return error.reply;
    if (error instanceof ValidationError) {
      return buildErrorReply(400, 'invalid_request', error.message);
    }
    throw error;
  }
}
