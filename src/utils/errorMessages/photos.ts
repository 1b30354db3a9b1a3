export const photoErrorMessages = {
  photo_too_large: 'That photo is too large. Choose one under 10 MB.',
  invalid_photo: 'We couldn’t read that photo. Try another one.',
  too_many_uploads: 'You’ve added a lot of photos. Please try again in an hour.',
  unknown_photo: 'One of the photos has expired. Remove it and add it again.',
};
