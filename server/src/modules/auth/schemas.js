import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {StrictObject, Text, Uuid} from '../../http/schema-types.js';
import {User} from '../users/schemas.js';
import {MIN_PASSWORD_LENGTH} from './password-policy.js';

// Longer than any stored value, so that a mistyped one is incorrect, not malformed.
const PresentedText = Text(1000);

export const SignInRequest = StrictObject({
  username: PresentedText,
  password: PresentedText,
});

export const RefreshRequest = StrictObject({refreshToken: PresentedText});

export const PasswordChange = StrictObject({
  newPassword: Type.String({
    ...Text(FIELD_LIMITS.passwordLength),
    minLength: MIN_PASSWORD_LENGTH,
  }),
  currentPassword: Type.Optional(PresentedText),
});

export const TokenPair = Type.Object(
  {accessToken: Type.String(), refreshToken: Type.String()},
  {$id: 'TokenPair'},
);

/** The type of `request.user`. */
export const SessionUser = Type.Object({
  ...User.properties,
  sessionId: Uuid,
  isSessionRevoked: Type.Boolean(),
});
