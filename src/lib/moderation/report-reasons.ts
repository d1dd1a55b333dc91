/** The server stores a reason as text, and the moderation queue groups equal reasons. */
export const REPORT_REASONS = [
  'Spam or advertising',
  'Harassment or hate',
  'Sexual or violent content',
  'Someone else’s work',
  'Unsafe advice',
  'Something else',
];
