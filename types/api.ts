import type { components, paths } from './api.generated';

type Schemas = components['schemas'];

export type Check = Schemas['Check'];
export type CheckConfirmation = Schemas['CheckConfirmation'];
export type CheckPage = Schemas['CheckPage'];
export type CodeRequest = Schemas['CodeRequest'];
export type CodeResponse = Schemas['CodeResponse'];
export type Event = Schemas['Event'];
export type EventList = Schemas['EventList'];
export type InputMethod = Schemas['InputMethod'];
export type LoginRequest = Schemas['LoginRequest'];
export type LoginResponse = Schemas['LoginResponse'];
export type OpenShiftRequest = Schemas['OpenShiftRequest'];
export type Problem = Schemas['Problem'];
export type ProblemCode = Schemas['ProblemCode'];
export type ResendCodeRequest = Schemas['ResendCodeRequest'];
export type Shift = Schemas['Shift'];
export type ShiftTotals = Schemas['ShiftTotals'];
export type User = Schemas['User'];
export type Verdict = Schemas['Verdict'];
export type VerdictResponse = Schemas['VerdictResponse'];
export type VerifyRequest = Schemas['VerifyRequest'];
export type Zone = Schemas['Zone'];
export type ZoneList = Schemas['ZoneList'];
export type CheckQuery = paths['/checks']['get']['parameters']['query'];
