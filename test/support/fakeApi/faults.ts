import type { Request, RequestHandler, Response } from 'express';

import { Refusal, type RefusalCode } from './problem';

export type Fault =
  /** The connection closes before the request is processed. */
  | 'dropRequest'
  /** The request is processed, then the connection closes. */
  | 'dropResponse'
  /** The request is processed, and its response waits on the fake clock. */
  | { delayMs: number }
  /** The API refuses the request with a problem document. */
  | { refusal: RefusalCode }
  /** Something between the phone and the API answers in its place. */
  | { status: number; body: string | object };

export const CAPTIVE_PORTAL: Fault = { status: 200, body: '<html>Accept the Wi-Fi terms</html>' };
export const BAD_GATEWAY: Fault = { status: 502, body: '<html>502 Bad Gateway</html>' };

type Handler = (request: Request) => object | void;

export function createFaultInjector() {
  let rules: { path: string; fault: Fault; isPersistent: boolean }[] = [];

  function takeFault(path: string) {
    const rule = rules.find((candidate) => candidate.path === path);
    if (rule && !rule.isPersistent) rules = rules.filter((candidate) => candidate !== rule);
    return rule?.fault;
  }

  return {
    failNext(path: string, fault: Fault) {
      rules.push({ path, fault, isPersistent: false });
    },
    failAlways(path: string, fault: Fault) {
      rules.push({ path, fault, isPersistent: true });
    },
    clearFaults() {
      rules = [];
    },
    wrapHandler:
      (handler: Handler): RequestHandler =>
      (request, response) =>
        sendResponse(request, response, handler, takeFault(request.path)),
  };
}

function sendResponse(request: Request, response: Response, handler: Handler, fault?: Fault) {
  if (fault === undefined) {
    response.send(runHandler(handler, request, response));
  } else if (fault === 'dropRequest') {
    request.socket.destroy();
  } else if (fault === 'dropResponse') {
    runHandler(handler, request, response);
    request.socket.destroy();
  } else if ('delayMs' in fault) {
    const body = runHandler(handler, request, response);
    setTimeout(() => response.send(body), fault.delayMs);
  } else if ('refusal' in fault) {
    response.send(prepareRefusal(new Refusal(fault.refusal), response));
  } else {
    response.status(fault.status).send(fault.body);
  }
}

/** Sets the status and headers, and returns the serialised body. */
function runHandler(handler: Handler, request: Request, response: Response) {
  try {
    const body = handler(request);
    response.status(body ? 200 : 204).type('json');
    return JSON.stringify(body);
  } catch (error) {
    if (error instanceof Refusal) return prepareRefusal(error, response);
    throw error;
  }
}

function prepareRefusal({ problem, retryAfterSeconds }: Refusal, response: Response) {
  response.status(problem.status).type('application/problem+json');
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  return JSON.stringify(problem);
}
