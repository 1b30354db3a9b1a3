import type { ActivityCard } from '../../api';
import { amenityDetails, settingDetails } from '../../utils/activityLabels';
import { formatAgeLabel } from '../../utils/ages';
import { formatAvailability } from '../../utils/availability';
import { formatDistance } from '../../utils/distance';
import { summarizeFit } from '../../utils/fit';
import { formatPrice } from '../../utils/price';

interface ActivityTexts {
  availability: string;
  distance: string | undefined;
  ages: string;
  setting: string;
  price: string;
  /** All of the above in one phrase, since a screen reader treats a card as one element. */
  accessibilityLabel: string;
}

export function describeActivity(activity: ActivityCard): ActivityTexts {
  const texts = {
    availability: formatAvailability(activity.availability),
    distance: activity.distanceKm === null ? undefined : formatDistance(activity.distanceKm),
    ages: formatAgeLabel(activity),
    setting: settingDetails[activity.setting].label,
    price: formatPrice(activity.priceCents, activity.currency),
  };
  const rating = activity.ratingCount > 0 && `rated ${activity.ratingAvg.toFixed(1)}`;
  const amenities = activity.amenities.map((amenity) => amenityDetails[amenity].label);
  const fit = summarizeFit(activity.fit)?.label;
  const phrases = [activity.title, fit, ...Object.values(texts), rating, ...amenities];

  return { ...texts, accessibilityLabel: phrases.filter(Boolean).join(', ') };
}
