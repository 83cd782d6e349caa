import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Profile } from '@/domain/accounts/contracts';
import { countOf } from '@/domain/shared/wording';
import { ActionButton, LinkCard } from '@/ui';

import { cartHref } from './links';
import { useCart } from './use-cart';

/** Reminds the member of a cart that they left. */
export function CartCard({ owner }: { owner: Profile }): ReactElement | null {
  const { items } = useCart(owner.id);
  if (items.length === 0) return null;
  return (
    <LinkCard
      icon="cart-outline"
      title={`${countOf(items.length, 'prescription')} in the cart`}
      detail="Not ordered yet"
      onPress={() => router.push(cartHref(owner.id))}
    />
  );
}

export function ViewCartButton({
  owner,
  count,
}: {
  owner: Profile;
  count: number;
}): ReactElement {
  return (
    <ActionButton
      label={`View cart (${count})`}
      icon="cart-outline"
      onPress={() => router.push(cartHref(owner.id))}
    />
  );
}
