import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {
  Latitude,
  Longitude,
  NonBlankText,
  Nullable,
  PatchBody,
  StringEnum,
  Text,
} from '../../http/schema-types.js';

const editableFields = {
  organizationName: Nullable(Text(FIELD_LIMITS.nameLength)),
  depotLat: Latitude,
  depotLng: Longitude,
  depotLabel: Nullable(Text(FIELD_LIMITS.nameLength)),
  currencyCode: Type.String({pattern: '^[A-Z]{3}$'}),
  timeZone: NonBlankText(64),
  distanceUnit: StringEnum(['km', 'mi']),
  averageSpeedKmh: Type.Number({minimum: 5, maximum: 130}),
  stopDurationMin: Type.Integer({minimum: 0, maximum: 240}),
};

export const OrgSettings = Type.Object(
  {
    ...editableFields,
    depotLat: Nullable(Latitude),
    depotLng: Nullable(Longitude),
  },
  {$id: 'OrgSettings'},
);

export const SettingsChanges = PatchBody(editableFields);

export const SetupProgress = Type.Object(
  {
    hasDepot: Type.Boolean(),
    hasProducts: Type.Boolean(),
    hasBuyers: Type.Boolean(),
    hasOtherUsers: Type.Boolean(),
    hasOrders: Type.Boolean(),
  },
  {$id: 'SetupProgress'},
);
