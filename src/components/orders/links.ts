import type { Href } from 'expo-router';

export const orderHref = (id: string, member: string): Href => ({
  pathname: '/order/[id]',
  params: { id, member },
});

export const prescriptionHref = (id: string, member: string): Href => ({
  pathname: '/prescription/[id]',
  params: { id, member },
});

export const cartHref = (member: string): Href => ({
  pathname: '/cart',
  params: { member },
});

/** The history of the medicine that a prescription is for. */
export const fillsHref = (prescription: string, member: string): Href => ({
  pathname: '/medicine',
  params: { member, prescription },
});
