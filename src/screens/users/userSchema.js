import * as z from 'zod';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {strings} from '../../constants/strings';
import {
  createRequiredTextSchema,
  createTextSchema,
} from '../../utils/textSchemas';

const text = strings.users.form;

export const userSchema = z.object({
  displayName: createRequiredTextSchema(
    FIELD_LIMITS.nameLength,
    text.displayNameRequired,
  ),
  username: createRequiredTextSchema(
    FIELD_LIMITS.usernameLength,
    text.usernameRequired,
  ),
  email: createTextSchema(FIELD_LIMITS.emailLength).refine(
    email => email === '' || z.regexes.html5Email.test(email),
    text.emailInvalid,
  ),
  role: z.enum(['user', 'admin']),
  active: z.boolean(),
  permissions: z.array(z.string()),
});

/** An admin's keys come from the role, so a demotion starts with none. */
export function toFormValues(user) {
  return {
    displayName: user?.displayName ?? '',
    username: user?.username ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'user',
    active: user?.active ?? true,
    permissions: user?.role === 'user' ? user.permissions : [],
  };
}
