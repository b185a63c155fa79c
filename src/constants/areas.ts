/** The four main areas, in the order of every layout. `name` is also the icon and the label key. */
export const AREAS = [
  { name: 'today', routeName: '(today)', href: '/' },
  { name: 'schedule', routeName: 'schedule', href: '/schedule' },
  { name: 'records', routeName: 'records', href: '/records' },
  { name: 'management', routeName: 'management', href: '/management' },
] as const;

export type Area = (typeof AREAS)[number];
