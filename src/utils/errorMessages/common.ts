export const commonErrorMessages = {
  network_unreachable: 'We can’t reach Puddlehop. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  database_unavailable: 'Puddlehop is having trouble right now. Please try again in a moment.',
  invalid_request: 'Something in there isn’t quite right. Check it and try again.',
  not_found: 'We couldn’t find that. It may have been removed.',
  conflict: 'Something changed in the meantime. Refresh and try again.',
};
