import type { Href } from 'expo-router';

export const fillLink = (member: string, id: string): Href => ({
  pathname: '/fill/[id]',
  params: { id, member },
});

export const storyLink = (member: string, fill: string): Href => ({
  pathname: '/medicine',
  params: { member, fill },
});
