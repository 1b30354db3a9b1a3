import { useNavigation } from '@react-navigation/native';

import type { BookingDetail } from '../../../api';
import { Notice } from '../../../components/Notice';
import { formatCount } from '../../../utils/text';

interface OfferNoticeProps {
  offer: BookingDetail;
}

export function OfferNotice({ offer }: OfferNoticeProps) {
  const navigation = useNavigation();

  return (
    <Notice
      tone="success"
      title="It’s your turn"
      message={`We’re holding ${formatCount(offer.qty, 'seat')} for you at ${offer.activity.title}.`}
      action={{
        label: 'See offer',
        onPress: () => navigation.navigate('BookingDetail', { bookingId: offer.id }),
      }}
    />
  );
}
