export interface DemoGuard {
  id: string;
  displayName: string;
  email: string;
  password: string;
  description: string;
  /** Zone ids by event id. An empty list assigns every zone. */
  assignments: Record<string, string[]>;
}

const PASSWORD = 'gatepost-demo';

export const DEMO_GUARDS: DemoGuard[] = [
  {
    id: 'sam',
    displayName: 'Sam Rivera',
    email: 'sam@gatepost.test',
    password: PASSWORD,
    description: 'Every event and zone',
    assignments: { festival: [], summit: [], marathon: [] },
  },
  {
    id: 'kim',
    displayName: 'Kim Adeyemi',
    email: 'kim@gatepost.test',
    password: PASSWORD,
    description: 'Main Gate only',
    assignments: { festival: ['main-gate'] },
  },
  {
    id: 'lee',
    displayName: 'Lee Novak',
    email: 'lee@gatepost.test',
    password: PASSWORD,
    description: 'No security role',
    assignments: {},
  },
];
