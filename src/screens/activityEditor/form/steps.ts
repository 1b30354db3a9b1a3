import type { FieldName } from './values';

export const EDITOR_STEPS = ['basics', 'photos', 'where', 'sessions', 'publish'] as const;

export type EditorStep = (typeof EDITOR_STEPS)[number];

interface StepDetails {
  label: string;
  title: string;
  /** The fields that can show an error, in screen order. */
  fields: FieldName[];
}

export const stepDetails: Record<EditorStep, StepDetails> = {
  basics: {
    label: 'Basics',
    title: 'What is it?',
    fields: ['title', 'ageMin', 'ageMax', 'price', 'ticketUnit', 'ticketCovers', 'description'],
  },
  photos: { label: 'Photos', title: 'Show it off', fields: ['photoUrls'] },
  where: { label: 'Where', title: 'Where is it?', fields: ['position', 'address', 'timeZone'] },
  sessions: {
    label: 'Sessions',
    title: 'When does it run?',
    fields: ['openingHours', 'endTime', 'singleDate', 'lastDate', 'capacity'],
  },
  publish: { label: 'Publish', title: 'What families will see', fields: [] },
};

/** A drop-in place has opening hours where an activity has sessions. */
export function getStepDetails(step: EditorStep, isPlace: boolean): StepDetails {
  return isPlace && step === 'sessions'
    ? { ...stepDetails.sessions, label: 'Hours', title: 'When is it open?' }
    : stepDetails[step];
}

export interface FieldLocation {
  step: EditorStep;
  field: FieldName;
}

/** Locates each field that has a message in `errors`, in screen order. */
export function locateErrors(errors: Partial<Record<FieldName, unknown>>): FieldLocation[] {
  return EDITOR_STEPS.flatMap((step) =>
    stepDetails[step].fields.filter((field) => errors[field]).map((field) => ({ step, field })),
  );
}

export function isStepBefore(step: EditorStep, otherStep: EditorStep): boolean {
  return EDITOR_STEPS.indexOf(step) < EDITOR_STEPS.indexOf(otherStep);
}
