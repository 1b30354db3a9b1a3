import { Notice } from '../../../components/Notice';

interface TicketCoversProps {
  text: string;
}

export function TicketCovers({ text }: TicketCoversProps) {
  return text ? (
    <Notice tone="neutral" icon="ticket-outline" message={`One ticket covers: ${text}`} />
  ) : null;
}
