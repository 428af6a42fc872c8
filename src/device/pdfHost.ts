import { AppError } from '@/domain/errors';

import type { HostCall, HostMessage, Method, ParamsOf, ResultOf } from '../../pdf-host/messages';
import { startTimeLimit } from './timeLimit';

export interface HostEvents {
  onMessage(message: string): void;
  /** The host died, or its page did not load. */
  onGone(detail: string): void;
}

export interface HostChannel {
  send(message: string): void;
  stop(): void;
}

/** Starts a fresh host: a WebView on the phone. */
export type OpenChannel = (events: HostEvents) => HostChannel;

export interface PdfHost {
  isAlive(): boolean;
  /** One call at a time: wait for each before making the next. */
  call<M extends Method>(method: M, params: ParamsOf<M>): Promise<ResultOf<M>>;
}

export const START_LIMIT_S = 20;
// An 81-megapixel scan takes under 3 s on a desktop. This leaves room for a slow phone.
export const CALL_LIMIT_S = 45;
const READY_ID = 0;

interface Awaited {
  id: number;
  resolve(result: unknown): void;
  reject(error: AppError): void;
}

/** One life of the host. Once it has died or stayed silent too long, every call fails. */
export function startPdfHost(openChannel: OpenChannel): PdfHost {
  let awaited: Awaited | undefined;
  let failure: AppError | undefined;
  let lastId = READY_ID;

  function end(detail: string) {
    if (failure) return;
    failure = new AppError('readerFailed', 'Your file is unchanged. Try again.', detail);
    awaited?.reject(failure);
    channel.stop();
  }

  function answerTo(id: number, limitS: number) {
    const stopWaiting = startTimeLimit(limitS, () => end(`No answer in ${limitS} s`));
    return new Promise((resolve, reject) => {
      awaited = { id, resolve, reject };
    }).finally(stopWaiting);
  }

  function receive(message: HostMessage) {
    if (message.kind === 'crash') return end(message.detail);
    if (awaited?.id !== (message.kind === 'ready' ? READY_ID : message.id)) return;
    if (message.kind === 'refusal') awaited.reject(new AppError(message.code, message.reason));
    else awaited.resolve(message.kind === 'result' ? message.result : null);
    awaited = undefined;
  }

  const ready = answerTo(READY_ID, START_LIMIT_S);
  const channel = openChannel({
    onGone: end,
    onMessage(text) {
      try {
        receive(JSON.parse(text));
      } catch (error) {
        end(String(error));
      }
    },
  });

  return {
    isAlive: () => !failure,
    async call<M extends Method>(method: M, params: ParamsOf<M>) {
      await ready;
      if (failure) throw failure;
      const call: HostCall<M> = { id: ++lastId, method, params };
      const answer = answerTo(call.id, CALL_LIMIT_S);
      channel.send(JSON.stringify(call));
      return (await answer) as ResultOf<M>;
    },
  };
}
