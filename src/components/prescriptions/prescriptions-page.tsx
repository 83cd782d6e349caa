import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Prescription } from '@/domain/prescriptions/contracts';
import { onShelf, SHELVES, type Shelf } from '@/domain/prescriptions/shelves';
import { savedPrescriptions } from '@/infrastructure/prescriptions/saved-prescriptions';
import {
  ActionButton,
  ChipChoice,
  Column,
  IconButton,
  Page,
  Placeholder,
} from '@/ui';

import { ProfileSwitcher } from '../home/profile-switcher';
import { ViewCartButton } from '../orders/cart-links';
import { NothingYet } from '../orders/record-notices';
import { useCart } from '../orders/use-cart';
import { useHousehold } from '../session/session-context';
import { Freshness } from '../shared/freshness';
import { NotLoaded } from '../shared/not-loaded';
import { useSaved } from '../shared/use-saved';
import { PrescriptionCard } from './prescription-card';

const SHELF_WORDS: Record<Shelf, { label: string; none: string }> = {
  due: { label: 'Due', none: 'No refills are due' },
  active: { label: 'Active', none: 'None under Active' },
  expired: { label: 'Expired', none: 'None have expired' },
};

const FILTERS = [
  { value: 'all', label: 'All' },
  ...SHELVES.map((value) => ({ value, label: SHELF_WORDS[value].label })),
];

const setFilter = (show: string): void => router.setParams({ show });

function FilteredList({
  prescriptions,
  profileId,
}: {
  prescriptions: Prescription[];
  profileId: string;
}): ReactElement {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const cart = useCart(profileId);
  const chosen = SHELVES.find((shelf) => shelf === show);
  const shown = (chosen ? [chosen] : SHELVES).flatMap((shelf) =>
    onShelf(prescriptions, shelf),
  );
  return (
    <Column gap="m">
      <ChipChoice
        label="Show"
        options={FILTERS}
        value={chosen ?? 'all'}
        onChange={setFilter}
      />
      {shown.map((rx) => (
        <PrescriptionCard
          key={rx.id}
          rx={rx}
          profileId={profileId}
          inCart={cart.has(rx.id)}
        />
      ))}
      {chosen && shown.length === 0 && (
        <Placeholder
          icon="funnel-outline"
          tone="neutral"
          title={SHELF_WORDS[chosen].none}
          text="The other prescriptions are under All."
        >
          <ActionButton
            label="Show all"
            kind="secondary"
            onPress={() => setFilter('all')}
          />
        </Placeholder>
      )}
    </Column>
  );
}

export function PrescriptionsPage(): ReactElement {
  const { active } = useHousehold();
  const saved = useSaved(savedPrescriptions, active.id);
  const inCart = useCart(active.id).items.length;
  const prescriptions = saved.value?.prescriptions;
  return (
    <Page
      title="Prescriptions"
      root
      onRefresh={saved.refresh}
      actions={
        <IconButton
          icon="add"
          label="New prescription"
          onPress={() => router.push('/new-prescription')}
        />
      }
      footer={inCart > 0 && <ViewCartButton owner={active} count={inCart} />}
    >
      <Column gap="xs">
        <ProfileSwitcher />
        <Freshness state={saved} />
        {!prescriptions ? (
          <NotLoaded what="prescriptions" state={saved} />
        ) : prescriptions.length === 0 ? (
          <NothingYet icon="medkit-outline" title="No prescriptions yet" />
        ) : (
          <FilteredList prescriptions={prescriptions} profileId={active.id} />
        )}
      </Column>
    </Page>
  );
}
