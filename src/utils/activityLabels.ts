import type { Amenity, Category, Participant, Setting } from '../api';
import type { IconName } from '../components/Icon';

// Each table lists its keys in display order.

export const amenityDetails: Record<
  Amenity,
  { label: string; shortLabel: string; icon: IconName }
> = {
  pramFriendly: { label: 'Stroller access', shortLabel: 'Stroller', icon: 'baby-carriage' },
  babyChange: { label: 'Baby changing', shortLabel: 'Changing', icon: 'human-baby-changing-table' },
  highChair: { label: 'High chairs', shortLabel: 'High chairs', icon: 'seat-outline' },
  toilets: { label: 'Restrooms', shortLabel: 'Restrooms', icon: 'human-male-female' },
  parking: { label: 'Parking', shortLabel: 'Parking', icon: 'alpha-p-box-outline' },
  cafe: { label: 'Café', shortLabel: 'Café', icon: 'coffee-outline' },
};

export const categoryDetails: Record<Category, { label: string; image: number }> = {
  stories: { label: 'Stories', image: require('../../assets/categories/stories.png') },
  music: { label: 'Music', image: require('../../assets/categories/music.png') },
  swimming: { label: 'Swimming', image: require('../../assets/categories/swimming.png') },
  arts: { label: 'Arts', image: require('../../assets/categories/arts.png') },
  pregnancy: { label: 'Pregnancy', image: require('../../assets/categories/pregnancy.png') },
  playgrounds: { label: 'Playgrounds', image: require('../../assets/categories/playgrounds.png') },
  animals: { label: 'Animals', image: require('../../assets/categories/animals.png') },
  museums: { label: 'Museums', image: require('../../assets/categories/museums.png') },
  nature: { label: 'Nature', image: require('../../assets/categories/nature.png') },
  sports: { label: 'Sports', image: require('../../assets/categories/sports.png') },
  science: { label: 'Science', image: require('../../assets/categories/science.png') },
  shows: { label: 'Shows', image: require('../../assets/categories/shows.png') },
  playgroups: { label: 'Playgroups', image: require('../../assets/categories/playgroups.png') },
  food: { label: 'Food', image: require('../../assets/categories/food.png') },
};

export const settingDetails: Record<Setting, { label: string; icon: IconName }> = {
  indoor: { label: 'Indoor', icon: 'home-outline' },
  outdoor: { label: 'Outdoor', icon: 'tree-outline' },
  both: { label: 'In and out', icon: 'weather-partly-cloudy' },
};

export const participantLabels: Record<Participant, string> = {
  pregnancy: 'Pregnancy',
  infant: 'Infants',
  toddler: 'Toddlers',
  child: 'Children',
  family: 'Whole family',
};

export const allAmenities = Object.keys(amenityDetails) as Amenity[];
export const allCategories = Object.keys(categoryDetails) as Category[];
export const allParticipants = Object.keys(participantLabels) as Participant[];
