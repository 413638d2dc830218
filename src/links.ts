import {idSchema} from '@chalkspot/core/contract/schemas';
import {parseLink} from '@chalkspot/core/links';

export type LinkTarget =
  | {screen: 'BookingDetail' | 'Invoice'; params: {id: string}}
  | {screen: 'Billing'; params: {view: 'wallet'}}
  | {screen: 'Inbox' | 'Membership'; params?: undefined}
  | {screen: 'WorkoutLogger'; params?: undefined};

/** Returns the screen that `link` opens, or undefined if it is not a valid Chalkspot link. */
export const resolveLink = (link: string | null): LinkTarget | undefined => {
  const parsedLink = parseLink(link ?? '');
  const id = idSchema.safeParse(parsedLink?.id).data;
  switch (parsedLink?.resource) {
    case 'bookings':
      return id ? {screen: 'BookingDetail', params: {id}} : undefined;
    case 'inbox':
      return {screen: 'Inbox'};
    case 'invoices':
      return id ? {screen: 'Invoice', params: {id}} : undefined;
    case 'membership':
      return {screen: 'Membership'};
    case 'wallet':
      return {screen: 'Billing', params: {view: 'wallet'}};
    case 'workout':
      return {screen: 'WorkoutLogger'};
    default:
      return undefined;
  }
};
