import type { ChildFit, FamilyFit } from '../api';
import { formatDate } from './dates';
import { formatList } from './text';

/** More names than this do not fit on a card's pill. */
const MAX_NAME_COUNT = 3;

export interface FitSummary {
  label: string;
  /** False when `label` says when a child will be old enough. */
  isMatch: boolean;
}

/** "Fits Mia and Leo" or "Fits Leo from Mar 2028"; undefined when it never suits the family. */
export function summarizeFit(fit: FamilyFit | null | undefined): FitSummary | undefined {
  if (!fit) {
    return undefined;
  }
  const names = fit.children.filter(({ status }) => status === 'fits').map(getNickname);
  if (names.length > MAX_NAME_COUNT) {
    return { label: `Fits ${names.length} of your children`, isMatch: true };
  }
  if (names.length > 0) {
    return { label: `Fits ${formatList(names)}`, isMatch: true };
  }
  if (fit.suitsPregnancy) {
    return { label: 'Fits your pregnancy', isMatch: true };
  }
  const [nextChild] = fit.children
    .filter(({ oldEnoughOn }) => oldEnoughOn)
    .sort((first, second) => String(first.oldEnoughOn).localeCompare(String(second.oldEnoughOn)));
  return (
    nextChild && {
      label: `Fits ${nextChild.nickname} from ${formatOldEnoughDate(nextChild, 'MMM yyyy')}`,
      isMatch: false,
    }
  );
}

/** Why an activity does not suit a child, as a sentence; undefined when it does. */
export function describeMismatch(child: ChildFit): string | undefined {
  const sentences = {
    fits: undefined,
    tooYoung: `${child.nickname} will be old enough in ${formatOldEnoughDate(child, 'MMMM yyyy')}.`,
    tooOld: `${child.nickname} is older than this age range.`,
    pregnancyOnly: `This is for parents-to-be, not for ${child.nickname}.`,
  };
  return sentences[child.status];
}

function getNickname({ nickname }: ChildFit): string {
  return nickname;
}

/** Without a birth month, only the year is shown. */
function formatOldEnoughDate({ oldEnoughOn, isBirthMonthKnown }: ChildFit, pattern: string) {
  return oldEnoughOn && formatDate(oldEnoughOn, isBirthMonthKnown ? pattern : 'yyyy');
}
