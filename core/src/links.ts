const LINK_PREFIX = 'chalkspot://';

const LINK_RESOURCES = [
  'bookings',
  'inbox',
  'invoices',
  'membership',
  'wallet',
  'workout',
] as const;

type LinkResource = (typeof LINK_RESOURCES)[number];

/** Returns a link into the app. `bookings` and `invoices` take the record's `id`. */
export const buildLink = (resource: LinkResource, id?: string): string =>
  id ? `${LINK_PREFIX}${resource}/${id}` : `${LINK_PREFIX}${resource}`;

export const parseLink = (
  link: string,
): {resource: LinkResource; id?: string} | undefined => {
  if (!link.startsWith(LINK_PREFIX)) {
    return undefined;
  }
  const [resourceName, id] = link.slice(LINK_PREFIX.length).split('/');
  const resource = LINK_RESOURCES.find(name => name === resourceName);
  return resource && {resource, id};
};
