import en from '@/locales/en.json';

import { URLS } from '../addresses';
import { FESTIVAL, MAIN_GATE } from '../demo/events';
import { DEMO_GUARDS, type DemoGuard } from '../demo/guards';
import {
  buildAttendeePasses,
  FEATURED_CODES,
  NOT_YET_VALID_TIME,
  type FeaturedCode,
} from '../demo/passes';

export interface PassSummary {
  token: string;
  name: string;
  verdict: 'ALLOW' | 'DENY';
  detail: string;
}

export interface PageData {
  previewUrl: string;
  eventName: string;
  zoneName: string;
  guards: DemoGuard[];
  featuredPasses: PassSummary[];
  attendeePasses: PassSummary[];
}

function summarizeCode({ token, pass, expectedReason }: FeaturedCode): PassSummary {
  const name = pass?.attendeeName ?? en.checks.unknownPass;
  if (expectedReason === 'OK') {
    const detail = pass?.hasPhoto ? pass.category : en.result.noPhoto;
    return { token, name, verdict: 'ALLOW', detail };
  }
  const detail = en.reasons[expectedReason].replace('%{time}', NOT_YET_VALID_TIME);
  return { token, name, verdict: 'DENY', detail };
}

export function buildPageData(): PageData {
  return {
    previewUrl: URLS.preview,
    eventName: FESTIVAL.event.name,
    zoneName: MAIN_GATE.name,
    guards: DEMO_GUARDS,
    featuredPasses: FEATURED_CODES.map(summarizeCode),
    attendeePasses: buildAttendeePasses(FESTIVAL).map((pass) =>
      summarizeCode({ token: pass.token, pass, expectedReason: 'OK' }),
    ),
  };
}
