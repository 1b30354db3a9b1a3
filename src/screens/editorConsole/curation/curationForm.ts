import { z } from 'zod';

import type {
  ActivityCard,
  BestOfListInput,
  CampaignInput,
  EditorCampaignDetail,
  EditorListDetail,
} from '../../../api';
import type { Coordinate } from '../../../services/map/types';
import { createTextSchema } from '../../../utils/textSchema';

export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_ACTIVITY_COUNT = 50;
const MAX_TITLE_LENGTH = 120;
const DEFAULT_RADIUS_KM = 40;

export interface ActivityEntry {
  id: string;
  /** Absent while the activity is unpublished; it keeps its position for when it returns. */
  card?: ActivityCard;
}

export interface Region extends Coordinate {
  label: string;
}

export interface CurationValues {
  title: string;
  description: string;
  startsOn: string | null;
  endsOn: string | null;
  entries: ActivityEntry[];
}

export interface ListValues extends CurationValues {
  region: Region | null;
  radiusKm: number;
}

export interface CampaignValues extends CurationValues {
  imageUrl: string | null;
}

const sharedFields = {
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Add a title.'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  entries: z
    .array(z.object({ id: z.string() }))
    .min(1, 'Add at least one activity.')
    .max(MAX_ACTIVITY_COUNT, `Keep it to ${MAX_ACTIVITY_COUNT} activities or fewer.`),
};

const WINDOW_ISSUE = { path: ['endsOn'], message: 'The last day can’t be before the first.' };

function isWindowOrdered({ startsOn, endsOn }: Pick<CurationValues, 'startsOn' | 'endsOn'>) {
  return !startsOn || !endsOn || startsOn <= endsOn;
}

export const listSchema = z
  .object({
    ...sharedFields,
    region: z.object({ lat: z.number(), lng: z.number() }, 'Choose a ZIP code or city.'),
    radiusKm: z.number(),
    startsOn: z.string().nullable(),
    endsOn: z.string().nullable(),
  })
  .refine(isWindowOrdered, WINDOW_ISSUE)
  .transform(({ entries, region, ...fields }): BestOfListInput => ({
    ...fields,
    regionLat: region.lat,
    regionLng: region.lng,
    activityIds: entries.map(({ id }) => id),
  }));

export const campaignSchema = z
  .object({
    ...sharedFields,
    imageUrl: z.string('Add a picture for the banner.'),
    startsOn: z.string('Choose the first day.'),
    endsOn: z.string('Choose the last day.'),
  })
  .refine(isWindowOrdered, WINDOW_ISSUE)
  .transform(({ entries, ...fields }): CampaignInput => ({
    ...fields,
    activityIds: entries.map(({ id }) => id),
  }));

function buildSharedValues(saved?: EditorListDetail | EditorCampaignDetail): CurationValues {
  if (!saved) {
    return { title: '', description: '', startsOn: null, endsOn: null, entries: [] };
  }
  const { title, description, startsOn, endsOn, activityIds, activities } = saved;
  const entries = activityIds.map((id) => ({
    id,
    card: activities.find((card) => card.id === id),
  }));
  return { title, description, startsOn, endsOn, entries };
}

export function buildListValues(list?: EditorListDetail): ListValues {
  return {
    ...buildSharedValues(list),
    region: list ? { lat: list.regionLat, lng: list.regionLng, label: list.regionLabel } : null,
    radiusKm: list?.radiusKm ?? DEFAULT_RADIUS_KM,
  };
}

export function buildCampaignValues(campaign?: EditorCampaignDetail): CampaignValues {
  return { ...buildSharedValues(campaign), imageUrl: campaign?.imageUrl ?? null };
}

export function getPublishedCards(entries: ActivityEntry[]): ActivityCard[] {
  return entries.flatMap(({ card }) => card ?? []);
}
