import type { PlatformPass, PlatformZone } from '../../dev/stack/platform-client';
import { ZONE_A, ZONE_B, ZONE_C } from '../support/test-data';

export interface SampleData {
  eventName: string;
  zones: [PlatformZone, PlatformZone, ...PlatformZone[]];
  attendeeNames: [string, string, string, string];
  pass: Partial<PlatformPass>;
}

export const REGULAR_SAMPLE: SampleData = {
  eventName: 'Harbour Lights Festival',
  zones: [
    { ...ZONE_A, allowedCategories: ['General', 'VIP', 'Press', 'Crew'] },
    { ...ZONE_B, allowedCategories: ['VIP'] },
    { ...ZONE_C, allowedCategories: ['Artist', 'Crew'] },
    { id: 'car-park', name: 'Car Park', allowedCategories: [] },
  ],
  attendeeNames: ['Amara Okafor', 'Jonas Lindqvist-Moreau', 'Tomás Ferreira', 'Mei Tanaka'],
  pass: {},
};

const NAME_OF_120_CHARACTERS =
  'María de los Ángeles Wolfeschlegelsteinhausen-Bergerdorff Fernández de Córdoba y ' +
  'Montgomery-Featherstonehaugh de Almeida';

export const LONG_SAMPLE: SampleData = {
  eventName: 'Internationale Fachmesse für Veranstaltungstechnik und Bühnenbau',
  zones: [
    { ...ZONE_A, name: 'Akkreditierungszentrum Nordtribüne, Eingang 14 (Drehkreuze links)' },
    { ...ZONE_B, allowedCategories: ['Ehrengast', 'Presse', 'Veranstaltungstechnik', 'Crew'] },
    ...Array.from({ length: 38 }, (_, index) => ({
      id: `block-${index}`,
      name: `Block ${101 + index}`,
      allowedCategories: [],
    })),
  ],
  attendeeNames: [
    NAME_OF_120_CHARACTERS,
    'عبد الرحمن بن محمد آل سعيد',
    '欧阳娜娜',
    'Test "T" O\'Name, Jr.',
  ],
  pass: {
    category: 'Veranstaltungstechnik',
    sessionLabel: 'Samstagabend: Eröffnungsgala und Empfang',
  },
};
