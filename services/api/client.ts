import type {
  CheckPage,
  CheckQuery,
  CodeRequest,
  CodeResponse,
  EventList,
  LoginRequest,
  LoginResponse,
  OpenShiftRequest,
  ResendCodeRequest,
  Shift,
  VerdictResponse,
  VerifyRequest,
  ZoneList,
} from '@/types/api';

import { NoAnswerError } from './errors';
import { createTransport, type TransportOptions } from './transport';

export interface ApiClient {
  checkHealth(): Promise<object>;
  logIn(request: LoginRequest): Promise<LoginResponse>;
  confirmCode(request: CodeRequest): Promise<CodeResponse>;
  resendCode(request: ResendCodeRequest): Promise<void>;
  logOut(): Promise<void>;
  listEvents(): Promise<EventList>;
  listZones(eventId: string): Promise<ZoneList>;
  openShift(request: OpenShiftRequest): Promise<Shift>;
  closeShift(shiftId: string): Promise<Shift>;
  verifyPass(request: VerifyRequest): Promise<VerdictResponse>;
  listChecks(query: CheckQuery): Promise<CheckPage>;
}

export function createApiClient(options: TransportOptions): ApiClient {
  const sendRequest = createTransport(options);
  const get = <Body>(url: string, params?: object): Promise<Body> => sendRequest({ url, params });
  const post = <Body>(url: string, data?: object): Promise<Body> =>
    sendRequest({ method: 'POST', url, data });

  return {
    checkHealth: () => get('/health'),
    logIn: (request) => post('/auth/login', request),
    confirmCode: (request) => post('/auth/code', request),
    resendCode: (request) => post('/auth/code/resend', request),
    logOut: () => post('/auth/logout'),
    listEvents: () => get('/events'),
    listZones: (eventId) => get(`/events/${encodeURIComponent(eventId)}/zones`),
    openShift: (request) => post('/shifts', request),
    closeShift: (shiftId) => post(`/shifts/${shiftId}/close`),
    listChecks: (query) => get('/checks', query),
    async verifyPass(request) {
      const response = await post<VerdictResponse>('/verify', request);
      const hasVerdict = response.verdict === 'ALLOW' || response.verdict === 'DENY';
      if (!hasVerdict || response.checkId !== request.checkId) {
        throw new NoAnswerError(`/verify returned no verdict for checkId ${request.checkId}`);
      }
      return response;
    },
  };
}
