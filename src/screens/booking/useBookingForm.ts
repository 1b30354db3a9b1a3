import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useBookingQuote, useCreateBooking } from '../../hooks/useCheckout';
import { useDetailsForm } from './useDetailsForm';

export interface InitialParty {
  childIds?: string[];
  qty?: number;
}

export function useBookingForm(initialSessionId: string, initialParty: InitialParty) {
  const navigation = useNavigation();
  const createMutation = useCreateBooking();
  const [sessionId, setSessionId] = useState(initialSessionId);
  const [childIds, setChildIds] = useState(initialParty.childIds ?? []);
  const [chosenQty, setChosenQty] = useState(initialParty.qty);
  const quoteQuery = useBookingQuote(sessionId);

  // The count follows the selected children until the user sets it, and never exceeds the seats.
  const requestedQty = chosenQty ?? Math.max(1, childIds.length);
  const options = quoteQuery.data?.options ?? [];
  const option = options.find(({ qty }) => qty === requestedQty) ?? options.at(-1);

  const form = useDetailsForm(async (details) => {
    if (!option) {
      return;
    }
    const { id: bookingId, approvalUrl } = await createMutation.mutateAsync({
      ...details,
      sessionId,
      childIds,
      qty: option.qty,
      expectedTotalCents: option.totalCents,
    });
    // After a double tap or Back, `replace` would remove whichever screen is on top by now.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Payment', { bookingId, approvalUrl }));
    }
  });

  return {
    form,
    submitError: createMutation.variables?.sessionId === sessionId ? form.submitError : undefined,
    quoteQuery,
    requestedQty,
    option,
    canSubmit: option !== undefined && quoteQuery.isSuccess && !quoteQuery.isPlaceholderData,
    sessionId,
    setSessionId,
    childIds,
    setChildIds,
    setChosenQty,
  };
}

export type BookingFormState = ReturnType<typeof useBookingForm>;
