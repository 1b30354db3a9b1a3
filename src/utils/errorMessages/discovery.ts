export const discoveryErrorMessages = {
  location_not_found:
    'We don’t know that place. Check the spelling, or try a ZIP code or a nearby city.',
  activity_not_found: 'This activity is no longer listed.',
  provider_not_found: 'This provider is no longer listed.',
  list_not_found: 'This list is no longer available.',
  campaign_not_found: 'This collection is no longer available.',
};
