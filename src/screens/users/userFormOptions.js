import {strings} from '../../constants/strings';
import {userSchema} from './userSchema';

const text = strings.users.form;

/** The options of `useRecordForm` that creating and editing a user share. */
export const USER_FORM_OPTIONS = {
  schema: userSchema,
  fieldErrorsByCode: {username_in_use: {username: text.usernameInUse}},
  messagesByCode: {active_admin_required: text.lastAdmin},
};
