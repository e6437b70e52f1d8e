export const photoErrorTexts = {
  too_many_photos: 'You can add up to 10 photos at once.',
  file_too_large: 'This photo is larger than 15 MB.',
  unsupported_image: 'Only JPEG, PNG and HEIC photos can be added.',
  damaged_image: 'This photo is damaged and can’t be opened.',
  too_many_pixels: 'This photo is larger than 60 megapixels.',
  storage_full: 'Your family’s 5 GB of photo storage is full. Delete some photos, then try again.',
  not_uploader: 'Only the parent who added a photo can delete it.',
  receipt_not_deletable: 'A receipt stays with its expense.',
};
