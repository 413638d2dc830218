import {randomUUID} from 'node:crypto';
import {
  type Announcement,
  notificationOfficeRoutes,
} from '@chalkspot/core/notifications/contract';
import type {HttpClient} from './httpClient';

export const putAnnouncement = (
  office: HttpClient,
  {
    id = randomUUID(),
    title = 'Sauna closed on Friday',
    body = 'The Riverside sauna is closed for maintenance until 16:00.',
  }: Partial<Announcement> = {},
): Promise<Announcement> =>
  office.callRoute(notificationOfficeRoutes.putAnnouncement, {
    params: {id},
    body: {title, body},
  });
