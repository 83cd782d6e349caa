import {
  createElement,
  useLayoutEffect,
  type ReactElement,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

/** The row that each cell held when it was last put in order. */
const rows = new WeakMap<Element, number>();

function putInOrder(cell: Element, row: number): void {
  rows.set(cell, row);
  const next = Array.from(cell.parentElement?.children ?? []).find(
    (other) => (rows.get(other) ?? -1) > row,
  );
  if (cell.nextElementSibling !== (next ?? null))
    cell.parentElement?.insertBefore(cell, next ?? null);
}

/** The list reuses a cell for another row and leaves it where it was in the page, which the Tab key and screen readers follow. */
export function ListCell({
  index,
  ...props
}: ViewProps & { index: number; ref: RefObject<View> }): ReactElement {
  const { ref } = props;
  useLayoutEffect(
    () => putInOrder(ref.current as unknown as Element, index),
    [ref, index],
  );
  return createElement(View, props);
}
