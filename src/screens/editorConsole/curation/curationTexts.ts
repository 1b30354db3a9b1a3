import type { EditorList } from '../../../api';
import { formatDate } from '../../../utils/dates';
import { getDistanceUnit } from '../../../utils/distance';
import { convertToWholeUnits } from '../../search/radius';
import type { Confirmation } from '../components/useConfirmation';

const DATE_PATTERN = 'MMM\u00A0d,\u00A0yyyy';

export function formatRadius(radiusKm: number): string {
  const unit = getDistanceUnit();
  return `${convertToWholeUnits(radiusKm, unit)}\u00A0${unit.symbol}`;
}

export function describeWindow({
  startsOn,
  endsOn,
}: Pick<EditorList, 'startsOn' | 'endsOn'>): string {
  const firstDay = startsOn && formatDate(startsOn, DATE_PATTERN);
  const lastDay = endsOn && formatDate(endsOn, DATE_PATTERN);
  if (firstDay) {
    return lastDay ? `${firstDay} – ${lastDay}` : `From ${firstDay}`;
  }
  return lastDay ? `Until ${lastDay}` : 'All year';
}

export function buildDeletionConfirmation(
  command: 'deleteList' | 'deleteCampaign',
  { id, title }: Pick<EditorList, 'id' | 'title'>,
): Confirmation {
  return {
    command,
    targetId: id,
    title: `Delete “${title}”?`,
    message:
      'It leaves Home and its links stop working. The activities stay. This can’t be undone.',
    confirmLabel: 'Delete',
    successMessage: 'Deleted',
    destructive: true,
  };
}
