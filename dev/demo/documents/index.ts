import {addCalendarDays} from '@chalkspot/core/time';
import {createDocument} from '../../harness/documents';
import {getMembership} from '../../harness/membership';
import {
  type Demo,
  DEMO_GYM,
  DEMO_LOGINS,
  type DemoArea,
  type DemoMember,
  getDemoId,
} from '../demo';

const DOCUMENTS = [
  {
    title: 'Membership agreement',
    daysAfterJoining: 0,
    lines: [
      '1. The membership is personal and renews each month until it is cancelled.',
      '2. Fees are collected at the start of each month.',
      '3. A freeze needs our approval and extends the membership by its length.',
    ],
  },
  {
    title: 'Health declaration',
    daysAfterJoining: 1,
    lines: [
      'I know of no medical reason that keeps me from exercising.',
      'I will tell a coach if that changes.',
    ],
  },
  {
    title: 'House rules',
    daysAfterJoining: 410,
    lines: [
      'Bring a towel and indoor shoes.',
      'Put plates and dumbbells back after your last set.',
      'Lockers are emptied every night.',
    ],
  },
  {
    title: 'Membership confirmation for your insurer',
    daysAfterJoining: 700,
    lines: [
      'We confirm that the person named above has been a member for over a year.',
    ],
  },
];

const seedDocuments = async (demo: Demo, member: DemoMember): Promise<void> => {
  const {startDate} = await demo.runAsMember(member.id, getMembership);
  for (const {title, daysAfterJoining, lines} of DOCUMENTS) {
    const issuedAt = addCalendarDays(startDate, daysAfterJoining);
    if (issuedAt <= demo.getToday()) {
      await createDocument(demo, member.id, {
        id: getDemoId(`document:${member.id}:${title}`),
        title,
        issuedAt,
        lines: [DEMO_GYM.name, `Member: ${member.name}`, '', ...lines],
      });
    }
  }
};

export const documentsDemo: DemoArea = {
  seed: async demo => {
    await Promise.all(
      Object.values(DEMO_LOGINS).map(member => seedDocuments(demo, member)),
    );
  },
  actions: [],
};
