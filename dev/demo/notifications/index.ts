import {putAnnouncement} from '../../harness/notifications';
import {type Demo, type DemoArea, getDemoId} from '../demo';

const ANNOUNCEMENTS = [
  {
    title: 'New racks at Riverside',
    body: 'Two more squat racks and a lifting platform are now on the first floor.',
  },
  {
    title: 'Bring a friend on Saturday',
    body: 'Guests train free at every branch from 10:00 to 16:00. Sign them in at the desk.',
  },
];

const seedAnnouncements = async ({office}: Demo): Promise<void> => {
  for (const announcement of ANNOUNCEMENTS) {
    await putAnnouncement(office, {
      ...announcement,
      id: getDemoId(`announcement:${announcement.title}`),
    });
  }
};

export const notificationsDemo: DemoArea = {
  seed: seedAnnouncements,
  actions: [
    {
      label: 'Send an announcement',
      run: async ({office}: Demo): Promise<string> => {
        const {title} = await putAnnouncement(office);
        return `Sent “${title}” to every active member.`;
      },
    },
  ],
};
