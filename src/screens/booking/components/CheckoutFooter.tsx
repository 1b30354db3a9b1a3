import { SubmitButton } from '../../../components/form/SubmitButton';
import { formatCount } from '../../../utils/text';
import type { BookingFormState } from '../useBookingForm';
import { DetailsError } from './DetailsFields';
import { FooterHint } from './FooterHint';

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
        <FooterHint>
          We hold your seats for {formatCount(quote.holdMinutes, 'minute')} while you pay.
        </FooterHint>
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
