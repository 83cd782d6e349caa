import type { ReactElement } from 'react';

import type { Quote } from '@/domain/orders/contracts';
import type { Prescription } from '@/domain/prescriptions/contracts';
import { ActionButton, Column, IconButton, Notice, Panel, Row } from '@/ui';

import { OrderLine } from './order-totals';
import { medicineTitle } from './order-words';
import type { MemberCart } from './use-cart';

/** The saved prescriptions at once, with the server's word on each as soon as there is a quote. */
export function CartItems({
  cart,
  quote,
}: {
  cart: MemberCart;
  quote: Quote | undefined;
}): ReactElement {
  return (
    <Panel title="In this order">
      {cart.items.map((rx) => {
        const item =
          quote?.items.find(({ prescriptionId }) => prescriptionId === rx.id) ??
          rx;
        return (
          <Column key={rx.id} gap="s">
            <Row>
              <Column grow>
                <OrderLine item={item} />
              </Column>
              <IconButton
                icon="trash-outline"
                label={`Remove ${medicineTitle(rx)}`}
                onPress={() => void cart.remove(rx.id)}
              />
            </Row>
            {item.obstacle ? (
              <Notice tone="bad" text={item.obstacle.message} />
            ) : (
              item.needsPriorAuth && (
                <Notice
                  tone="caution"
                  text="The order will be held until your plan approves this medicine."
                />
              )
            )}
          </Column>
        );
      })}
    </Panel>
  );
}

/** The member's other prescriptions that can be ordered today. */
export function ReadyToAdd({
  cart,
  prescriptions,
}: {
  cart: MemberCart;
  prescriptions: readonly Prescription[];
}): ReactElement | null {
  if (prescriptions.length === 0) return null;
  return (
    <Panel title="Ready to refill">
      {prescriptions.map((rx) => (
        <Column key={rx.id} gap="s">
          <OrderLine item={rx} />
          <ActionButton
            label="Add to cart"
            spokenLabel={`Add to cart, ${medicineTitle(rx)}`}
            kind="secondary"
            onPress={() => void cart.add(rx.id)}
          />
        </Column>
      ))}
    </Panel>
  );
}
