import type { Cart, Checkout, Order, Quote } from '@/domain/orders/contracts';
import { quoteFor } from '@/domain/orders/quote';
import { formatCents } from '@/domain/shared/wording';

import type { Actor } from '../accounts/guard';
import { fieldProblem, Problem } from '../http/problem';
import {
  openCabinet,
  takeFrom,
  type Cabinet,
} from '../prescriptions/medicine-cabinet';
import { inMemberTurn } from '../prescriptions/member-turn';
import type { Services } from '../services';
import { createOrder, type OrderDraft } from './create-order';
import { findAddress } from './destination';
import { onlyOnce } from './idempotency';
import { cardUnusable, findUsableCard } from './payments';
import { loadOrder } from './stored-orders';

export type Buyer = Pick<Actor, 'memberId' | 'ownerId'>;

export function quoteCart(cabinet: Cabinet, cart: Cart): Quote {
  return quoteFor(
    cart.prescriptionIds.map((id) => takeFrom(cabinet, id)),
    cart.shippingSpeed,
    cabinet.plan.expeditedFeeCents,
  );
}

function refuseObstacles({ items }: Quote): void {
  const blocked = items.flatMap(({ obstacle, ...item }) =>
    obstacle ? { ...item, ...obstacle } : [],
  );
  const [first] = blocked;
  if (!first) return;
  throw new Problem(
    409,
    first.code,
    items.length > 1 ? `${first.drugName}: ${first.message}` : first.message,
    {
      fields: Object.fromEntries(
        blocked.map((item) => [item.prescriptionId, item.message]),
      ),
    },
  );
}

async function draftOrder(
  turn: Services,
  { memberId, ownerId }: Buyer,
  checkout: Checkout,
): Promise<OrderDraft> {
  const { shippingSpeed, shippingAddressId, paymentMethodId } = checkout;
  const cabinet = await openCabinet(turn, ownerId);
  const quote = quoteCart(cabinet, checkout);
  refuseObstacles(quote);
  if (quote.totalCents !== checkout.expectedTotalCents)
    throw new Problem(
      409,
      'total_changed',
      `The total is now ${formatCents(quote.totalCents)}. Check it, then place the order again.`,
    );
  const address = await findAddress(turn.db, ownerId, shippingAddressId);
  if (!address)
    throw fieldProblem(
      422,
      'address_required',
      'shippingAddressId',
      'That address is no longer on file. Choose another.',
    );
  const draft = {
    memberId: ownerId,
    placedBy: memberId,
    quote,
    shippingSpeed,
    address,
  };
  if (quote.totalCents === 0) return { ...draft, card: null };
  if (!paymentMethodId)
    throw fieldProblem(
      422,
      'card_required',
      'paymentMethodId',
      'Choose a card.',
    );
  const card = await findUsableCard(
    turn.db,
    ownerId,
    cabinet.today,
    paymentMethodId,
  );
  if (!card) throw cardUnusable();
  return { ...draft, card };
}

export function checkOut(
  services: Services,
  buyer: Buyer,
  checkout: Checkout,
  key?: string,
): Promise<Order> {
  const request = [
    buyer.ownerId,
    [...checkout.prescriptionIds].sort(),
    checkout.shippingSpeed,
    checkout.shippingAddressId,
    checkout.paymentMethodId ?? null,
    checkout.expectedTotalCents,
  ];
  return inMemberTurn(services, buyer.ownerId, async (turn) => {
    const id = await onlyOnce(
      turn,
      { scope: `checkout:${buyer.memberId}`, key, request },
      async () => createOrder(turn, await draftOrder(turn, buyer, checkout)),
    );
    return (await loadOrder(turn.db, buyer.ownerId, id)).order;
  });
}
