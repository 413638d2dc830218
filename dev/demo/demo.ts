import type {CalendarDate} from '@chalkspot/core/time';
import type {ServerContext} from '@chalkspot/server/context';
import {v5 as createNameUuid} from 'uuid';
import type {HttpClient} from '../harness/httpClient';

const DEMO_ID_NAMESPACE = '5b0f3c1e-8f0a-4d55-9a55-6f1f6c2f7a10';

/** Returns the same UUID for the same `name`, so that seeding again finds the same records. */
export const getDemoId = (name: string): string =>
  createNameUuid(name, DEMO_ID_NAMESPACE);

export const DEMO_GYM = {
  id: getDemoId('gym'),
  code: 'NORTHSIDE',
  name: 'Northside Fitness',
  timezone: 'Europe/Dublin',
  currency: 'EUR',
};

export const DEMO_BRANCHES = {
  riverside: {id: getDemoId('branch:riverside'), name: 'Riverside'},
  oldTown: {id: getDemoId('branch:oldTown'), name: 'Old Town'},
  harbour: {id: getDemoId('branch:harbour'), name: 'Harbour'},
};

export const DEMO_PASSWORD = 'chalkspot-demo';

export interface DemoMember {
  id: string;
  name: string;
  email: string;
}

const defineMember = (name: string, mailboxName: string): DemoMember => ({
  id: getDemoId(`member:${mailboxName}`),
  name,
  email: `${mailboxName}@example.com`,
});

export const DEMO_LOGINS = {
  longStanding: {
    ...defineMember('Maya Okafor', 'maya'),
    description: 'Long-standing',
  },
  newcomer: {
    ...defineMember('Leo Brennan', 'leo'),
    description: 'New, one branch',
  },
  frozen: {...defineMember('Freya Lindqvist', 'freya'), description: 'Frozen'},
  expired: {...defineMember('Eoin Walsh', 'eoin'), description: 'Expired'},
};

const FIRST_NAMES =
  'Sam Jo Ari Noor Theo Ines Kai Eli Aoife Mateo Hana Tomas'.split(' ');
const LAST_NAMES =
  'Kelly Patel Lynch Haddad Byrne Rossi Murphy Wójcik Chen Doyle Silva'.split(
    ' ',
  );

/** Active members without a password, who fill classes and the leaderboard. */
export const OTHER_DEMO_MEMBERS = Array.from({length: 60}, (_value, index) =>
  defineMember(
    `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    `member${index + 1}`,
  ),
);

/** What a seeder or a panel action works with. */
export interface Demo {
  context: ServerContext;
  apiUrl: string;
  /** The address at which the dev server serves the app. */
  appUrl: string;
  office: HttpClient;
  getToday(): CalendarDate;
  /** Runs `operation` as the member, on a sign-in that ends afterwards. */
  runAsMember<Result>(
    memberId: string,
    operation: (client: HttpClient) => Promise<Result>,
  ): Promise<Result>;
}

/** A button in the dev panel that plays the back office. `run` returns what it did. */
export interface OfficeAction {
  label: string;
  run(demo: Demo): Promise<string>;
}

export interface DemoArea {
  /** Runs at every start, so it must keep what was done in the app and add only what is missing. */
  seed(demo: Demo): Promise<void>;
  actions: OfficeAction[];
}
