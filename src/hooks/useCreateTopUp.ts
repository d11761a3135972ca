import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

import { encodeRecord } from '../services/storage/recordFormat';

export interface TopUpCreation<Result> {
  /** Ignored while an earlier call is in flight, and after one has succeeded. */
  submitOrder: () => void;
  isPending: boolean;
  result: Result | undefined;
  /** The failure of the current order. Editing the order clears it. */
  error: Error | null;
}

/** Creates at most one top-up for `order`: a retry after a lost reply repeats its idempotency key. */
export function useCreateTopUp<Order, Result>(
  order: Order,
  createTopUp: (order: Order, idempotencyKey: string) => Promise<Result>,
): TopUpCreation<Result> {
  const encodedOrder = encodeRecord(order);
  const idempotencyKeysByOrder = useRef(new Map<string, string>());
  // Unlike `isPending`, this changes before the next render.
  const isSubmitted = useRef(false);
  const { mutate, isPending, data, error, variables } = useMutation({
    mutationFn: (request: { order: Order; idempotencyKey: string }) =>
      createTopUp(request.order, request.idempotencyKey),
    onError: () => {
      isSubmitted.current = false;
    },
  });

  function submitOrder(): void {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    const idempotencyKey = idempotencyKeysByOrder.current.get(encodedOrder) ?? generateUuid();
    idempotencyKeysByOrder.current.set(encodedOrder, idempotencyKey);
    mutate({ order, idempotencyKey });
  }

  const isSameOrder = variables !== undefined && encodeRecord(variables.order) === encodedOrder;
  return { submitOrder, isPending, result: data, error: isSameOrder ? error : null };
}
