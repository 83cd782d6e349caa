import type { Href } from 'expo-router';

const record =
  (pathname: string) =>
  (id: string, member: string): Href => ({ pathname, params: { id, member } });

export const fillHref = record('/fill/[id]');
export const orderHref = record('/order/[id]');
export const prescriptionHref = record('/prescription/[id]');

export const cartHref = (member: string): Href => ({
  pathname: '/cart',
  params: { member },
});

/** The story of the medicine that a fill is of. */
export const storyHref = (fill: string, member: string): Href => ({
  pathname: '/medicine',
  params: { member, fill },
});

/** The story of the medicine that a prescription is for. */
export const fillsHref = (prescription: string, member: string): Href => ({
  pathname: '/medicine',
  params: { member, prescription },
});
