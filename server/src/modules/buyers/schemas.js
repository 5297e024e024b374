import {Type} from 'typebox';
import {FIELD_LIMITS} from '../../field-limits.js';
import {ListQuery} from '../../http/pagination.js';
import {
  DateTime,
  Latitude,
  Longitude,
  NonBlankText,
  Nullable,
  PatchBody,
  StrictObject,
  StringEnum,
  Text,
  Uuid,
} from '../../http/schema-types.js';

const editableFields = {
  name: NonBlankText(FIELD_LIMITS.nameLength),
  address: NonBlankText(FIELD_LIMITS.addressLength),
  city: NonBlankText(FIELD_LIMITS.cityLength),
  contactName: Type.Optional(Nullable(Text(FIELD_LIMITS.nameLength))),
  phone: Type.Optional(Nullable(Text(FIELD_LIMITS.phoneLength))),
  notes: Type.Optional(Nullable(Text(FIELD_LIMITS.notesLength))),
  buyerCode: Type.Optional(Nullable(Text(FIELD_LIMITS.codeLength))),
};

export const NewBuyer = StrictObject({
  ...editableFields,
  lat: Type.Optional(Nullable(Latitude)),
  lng: Type.Optional(Nullable(Longitude)),
});

export const BuyerChanges = PatchBody(editableFields);

export const LocationInput = StrictObject(
  {
    lat: Latitude,
    lng: Longitude,
    locationAccuracyM: Type.Optional(
      Type.Number({
        exclusiveMinimum: 0,
        maximum: FIELD_LIMITS.locationAccuracyM,
      }),
    ),
    locationCapturedAt: Type.Optional(DateTime),
    sentAt: Type.Optional(DateTime),
  },
  {
    description:
      "A capture has all five fields, with both times from the phone's clock. Typed coordinates are lat and lng alone.",
  },
);

const summaryFields = {
  id: Uuid,
  name: Type.String(),
  address: Type.String(),
  city: Type.String(),
  buyerCode: Nullable(Type.String()),
};

const listItemFields = {
  ...summaryFields,
  contactName: Nullable(Type.String()),
  phone: Nullable(Type.String()),
  notes: Nullable(Type.String()),
  lat: Nullable(Latitude),
  lng: Nullable(Longitude),
  locationAccuracyM: Nullable(
    Type.Number({description: 'Null for typed or imported coordinates.'}),
  ),
  locationCapturedAt: Nullable(DateTime),
  locationCapturedBy: Nullable(Uuid),
  updatedAt: DateTime,
};

const recordFields = {
  ...listItemFields,
  locationCapturedByName: Nullable(Type.String()),
};

export const BuyerListItem = Type.Object(listItemFields, {
  $id: 'BuyerListItem',
});

export const Buyer = Type.Object(recordFields, {$id: 'Buyer'});

export const BuyerDetail = Type.Object(
  {...recordFields, hasOpenOrders: Type.Boolean()},
  {$id: 'BuyerDetail'},
);

export const BuyerOption = Type.Object(summaryFields, {$id: 'BuyerOption'});

export const SimilarBuyer = Type.Object(
  {...summaryFields, reason: StringEnum(['same_phone', 'similar_name'])},
  {$id: 'SimilarBuyer'},
);

export const BuyerCounts = Type.Object(
  {allCount: Type.Integer(), needsLocationCount: Type.Integer()},
  {$id: 'BuyerCounts'},
);

export const BuyerListQuery = ListQuery({
  needsLocation: Type.Optional(
    Type.Boolean({description: 'True keeps only buyers without a location.'}),
  ),
});

export const SimilarBuyersQuery = Type.Object({
  name: Type.Optional(Text(FIELD_LIMITS.nameLength)),
  city: Type.Optional(Text(FIELD_LIMITS.cityLength)),
  phone: Type.Optional(Text(FIELD_LIMITS.phoneLength)),
});
