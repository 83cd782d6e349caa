import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { openWebPage } from '@/infrastructure/device/links';
import { signOut } from '@/infrastructure/session/lifecycle';
import { ActionButton, Column, LinkCard, Page, Txt } from '@/ui';

import { useDestinations } from '../navigation/destinations';
import { useHousehold } from '../session/session-context';

export function MorePage(): ReactElement {
  const { self } = useHousehold();
  const open = (href: Href) => (): void => router.push(href);
  return (
    <Page title="More" root>
      <Column gap="m">
        <LinkCard
          icon="person-outline"
          title="Account"
          detail="Profile, addresses, cards and family access"
          onPress={open('/account')}
        />
        {useDestinations().map(({ href, ...card }) => (
          <LinkCard key={card.title} {...card} onPress={open(href)} />
        ))}
        <LinkCard
          icon="open-outline"
          title="Plan information"
          detail={self.plan.name ?? 'What your plan covers'}
          onPress={() =>
            void openWebPage(self.plan.infoUrl ?? '/api/pages/plan-information')
          }
        />
      </Column>
      <ActionButton
        label="Sign out"
        kind="secondary"
        icon="log-out-outline"
        onPress={() => void signOut()}
      />
      <Txt look="detail" centered>
        Signing out removes your saved records from this device.
      </Txt>
    </Page>
  );
}
