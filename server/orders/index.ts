import {
  cancelOrder,
  clearPaymentHold,
  placeOrder,
  quoteOrder,
  readOrders,
} from '@/domain/orders/contracts';

import type { Feature } from '../feature';
import { RenderedJson } from '../http/api';
import { openCabinet } from '../prescriptions/medicine-cabinet';
import { checkOut, quoteCart } from './checkout';
import { expiredKeysJob, idempotencyKeyOf } from './idempotency';
import { cancelAsMember, payHeldOrder } from './member-actions';
import { seedOrders } from './seed-orders';
import { renderOrders } from './stored-orders';

export const orders: Feature = {
  routes(api, services) {
    api.handle(
      readOrders,
      async ({ caller }) =>
        new RenderedJson(await renderOrders(services.db, caller.ownerId)),
    );
    api.handle(quoteOrder, async ({ caller, body }) =>
      quoteCart(await openCabinet(services, caller.ownerId), body),
    );
    api.handle(placeOrder, ({ caller, body, request }) =>
      checkOut(services, caller, body, idempotencyKeyOf(request)),
    );
    api.handle(cancelOrder, ({ caller, params }) =>
      cancelAsMember(services, caller, params.id),
    );
    api.handle(clearPaymentHold, ({ caller, params, body }) =>
      payHeldOrder(services, caller, params.id, body.paymentMethodId),
    );
  },
  jobs: [expiredKeysJob],
  seedDemo: seedOrders,
};
