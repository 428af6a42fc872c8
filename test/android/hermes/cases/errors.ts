import { AppError, hasCode, toAppError } from '@/domain/errors';

import type { Cases } from '../../../../dev/hermes/cases';

export const cases: Cases = {
  'an AppError keeps its class and its words'() {
    const error = new AppError('cannotOpen', 'It needs a password.');
    const { name, message, reason } = error;
    return [name, message, reason, hasCode(error, 'cannotOpen'), toAppError(error) === error];
  },
  'a wrapped error keeps its cause'() {
    const cause = new RangeError('Offset is outside the bounds');
    const error = toAppError(cause);
    return [error.code, error.message, error.cause === cause, error instanceof Error];
  },
};
