import type { Href } from 'expo-router';

import type { IconName } from '@/ui';

export interface Destination {
  href: Href;
  icon: IconName;
  title: string;
  detail: string;
}

export const ID_CARD: Destination = {
  href: '/id-card',
  icon: 'card-outline',
  title: 'ID card',
  detail: 'Show it at the pharmacy counter',
};

/** What Home and More both lead to. */
export const TOOLS: readonly Destination[] = [
  {
    href: '/medicines',
    icon: 'list-outline',
    title: 'Medicine list',
    detail: 'For a doctor or an emergency room',
  },
  {
    href: '/orders',
    icon: 'cube-outline',
    title: 'Orders',
    detail: 'Track or cancel a delivery',
  },
  {
    href: '/new-prescription',
    icon: 'add-circle-outline',
    title: 'New prescription',
    detail: 'Start a medicine by mail',
  },
  {
    href: '/statements',
    icon: 'document-text-outline',
    title: 'Statements',
    detail: 'For taxes or an FSA claim',
  },
  {
    href: '/drug-cost',
    icon: 'pricetag-outline',
    title: 'Drug cost and coverage',
    detail: 'Compare mail and retail',
  },
  {
    href: '/pharmacies',
    icon: 'location-outline',
    title: 'Find a pharmacy',
    detail: 'In network and near you',
  },
  {
    href: '/pill-identifier',
    icon: 'search-outline',
    title: 'Identify a pill',
    detail: 'By imprint, color and shape',
  },
  {
    href: '/interactions',
    icon: 'git-compare-outline',
    title: 'Check interactions',
    detail: 'From the medicines’ own labels',
  },
];
