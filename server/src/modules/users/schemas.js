import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {ListQuery, Page} from '../../http/pagination.js';
import {
  CalendarDate,
  DateTime,
  NonBlankText,
  Nullable,
  PatchBody,
  StrictObject,
  StringEnum,
  Text,
  Uuid,
} from '../../http/schema-types.js';
import {PERMISSION_KEYS} from '../../permissions.js';

const editableFields = {
  username: NonBlankText(FIELD_LIMITS.usernameLength),
  displayName: NonBlankText(FIELD_LIMITS.nameLength),
  email: Nullable(Text(FIELD_LIMITS.emailLength)),
  role: StringEnum(['admin', 'user']),
  active: Type.Boolean(),
  permissions: Type.Array(StringEnum(PERMISSION_KEYS), {
    maxItems: PERMISSION_KEYS.length,
  }),
};

export const User = Type.Object(
  {
    id: Uuid,
    ...editableFields,
    mustChangePassword: Type.Boolean(),
    lastSignInAt: Nullable(DateTime),
    createdAt: DateTime,
  },
  {$id: 'User'},
);

export const ManagedUser = Type.Object(
  {
    ...User.properties,
    openRoutes: Type.Array(
      Type.Object({id: Uuid, date: CalendarDate, stopCount: Type.Integer()}),
      {description: 'The routes of this driver that are not completed'},
    ),
  },
  {$id: 'ManagedUser'},
);

export const Credential = Type.Object(
  {
    credentialDelivery: StringEnum([
      'mailed',
      'no_address',
      'no_smtp',
      'send_failed',
      'unknown',
    ]),
    temporaryPassword: Nullable(Type.String()),
    temporaryPasswordExpiresAt: Nullable(DateTime),
  },
  {$id: 'Credential'},
);

export const CreatedUser = Type.Object(
  {...ManagedUser.properties, ...Credential.properties},
  {$id: 'CreatedUser'},
);

export const NewUser = StrictObject({
  ...editableFields,
  email: Type.Optional(editableFields.email),
  active: Type.Optional(editableFields.active),
  permissions: Type.Optional(editableFields.permissions),
});

export const UserChanges = PatchBody(editableFields);

export const UserListQuery = ListQuery({active: Type.Optional(Type.Boolean())});

export const UserPage = Type.Object(
  {
    ...Page(Type.Ref(ManagedUser.$id)).properties,
    activeCount: Type.Integer(),
    disabledCount: Type.Integer(),
  },
  {description: 'The counts follow q and ignore the active filter'},
);

export const UserRemoval = Type.Object({
  outcome: StringEnum(['deleted', 'disabled']),
});
