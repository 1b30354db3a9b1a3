import { SubmitButton } from '../../../components/form/SubmitButton';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../utils/text';
import type { BookingFormState } from '../useBookingForm';
import { DetailsError } from './DetailsFields';

interface CheckoutFooterProps {
  state: BookingFormState;
  /** Decides the button's label until the quote has loaded. */
  listedPriceCents: number;
}

export function CheckoutFooter({ state, listedPriceCents }: CheckoutFooterProps) {
  const { form, quoteQuery, canSubmit, submitError } = state;
  const quote = quoteQuery.data;
  const isFree = (quote?.priceCents ?? listedPriceCents) === 0;

  return (
    <>
      <DetailsError form={form} submitError={submitError} />
      {quote && !isFree && (
        <Text variant="caption" color="textSecondary" align="center">
          We hold your seats for {formatCount(quote.holdMinutes, 'minute')} while you pay.
        </Text>
      )}
      <SubmitButton
        label={isFree ? 'Confirm free booking' : 'Pay with PayPal'}
        icon={isFree ? 'check' : 'lock-outline'}
        offlineMessage="You’re offline. Connect to book."
        loading={form.isSubmitting}
        disabled={!canSubmit}
        onPress={form.submitForm}
      />
    </>
  );
}
