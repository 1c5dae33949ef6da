/** Every refusal code with its HTTP status. The app translates a code as `errors.<code>`. */
export const ERROR_STATUSES = {
  invalid: 400,
  required: 400,
  too_long: 400,
  too_many: 400,
  out_of_range: 400,
  cursor_invalid: 400,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,

  email_invalid: 400,
  password_length: 400,
  password_mismatch: 400,
  password_incorrect: 400,
  consent_required: 400,
  code_incorrect: 400,
  code_expired: 400,
  credentials_incorrect: 401,
  unauthorized: 401,
  email_unverified: 403,
  account_suspended: 403,
  wali_read_only: 403,
  link_invalid: 410,
  resend_cooldown: 429,

  birth_date_required: 400,
  under_age: 400,
  gender_mismatch: 400,
  women_only: 400,
  photo_required: 400,
  subject_consent_required: 400,
  own_address: 400,
  profile_not_owned: 403,
  profile_taken_down: 403,
  profile_unavailable: 404,
  profile_limit: 409,
  self_profile_exists: 409,
  profile_paused: 409,
  handover_unavailable: 409,
  position_limit: 429,

  image_too_large: 413,
  voice_too_long: 413,
  image_unreadable: 415,
  image_heic: 415,
  audio_unreadable: 415,
  media_unavailable: 404,

  interest_exists: 409,
  interest_wait: 409,
  interest_closed: 409,
  interest_limit: 429,

  chat_unavailable: 404,
  chat_ended: 409,
  chat_frozen: 409,

  wali_limit: 409,
  wali_exists: 409,

  pose_expired: 409,
  verification_exists: 409,
  verification_limit: 429,

  premium_required: 402,
  receipt_invalid: 400,
  receipt_expired: 400,
  receipt_in_use: 409,
  store_unavailable: 503,
};

/** An expected refusal. `details` can hold `field` and `retryAt`. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(`Refused with code ${code}`);
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, ...this.details };
  }
}
