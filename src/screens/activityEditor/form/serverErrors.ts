import { ApiError } from '../../../services/httpClient';
import { getErrorMessage } from '../../../utils/errorMessages';
import type { ActivityValues, FieldName } from './values';

type FieldMessages = Partial<Record<FieldName, string>>;

/** The request fields whose form field has another name. */
const FORM_FIELD_NAMES: Record<string, FieldName> = {
  ageMinMonths: 'ageMin',
  ageMaxMonths: 'ageMax',
  priceCents: 'price',
  currency: 'price',
  lat: 'position',
  lng: 'position',
  firstDate: 'lastDate',
};

const MISSING_MESSAGES: FieldMessages = {
  title: 'Add a title',
  ageMin: 'Add the youngest age',
  ageMax: 'Add the oldest age',
  photoUrls: 'Add at least one photo',
  position: 'Put it on the map',
};

const INVALID_MESSAGES: FieldMessages = {
  price: 'PayPal can’t charge this price.',
  timeZone: 'This time zone can’t be used. It may move a booked session into the past.',
  lastDate: 'Choose dates that give between 1 and 400 future sessions.',
  singleDate: 'Choose a date and time in the future.',
};

/** "photoUrls.2" is an error in `photoUrls`. */
function getFormFieldName(requestField: string): FieldName {
  const name = requestField.replace(/\..*/, '');
  return FORM_FIELD_NAMES[name] ?? (name as FieldName);
}

/** What to add, by form field, for the server's `missingFields`. */
export function describeMissingFields(requestFields: string[]): FieldMessages {
  return Object.fromEntries(
    requestFields.map(getFormFieldName).map((name) => [name, MISSING_MESSAGES[name]]),
  );
}

/** The user-facing message for each form field that `error` names. */
export function describeFieldErrors(error: unknown, values: ActivityValues): FieldMessages {
  if (!(error instanceof ApiError)) {
    return {};
  }
  const requestFields = Object.keys(error.fields);
  if (error.code === 'activity_incomplete') {
    return describeMissingFields(requestFields);
  }
  return Object.fromEntries(
    requestFields
      .map(getFormFieldName)
      .map((name) => (name === 'lastDate' && !values.repeatsWeekly ? 'singleDate' : name))
      .filter((name) => name in values)
      .map((name) => [name, INVALID_MESSAGES[name] ?? getErrorMessage(error)]),
  );
}
