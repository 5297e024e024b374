import {checkCoordinates} from '../../check-coordinates.js';
import {buildEnteredLocation} from '../buyers/build-location.js';
import {NewBuyer} from '../buyers/schemas.js';
import {normalizeText} from './normalize-text.js';
import {getCodeKey, RecordIndex} from './record-index.js';
import {createValidator, listChangedValues} from './record-values.js';

// About 0.1 m. A spreadsheet program rounds coordinates when it saves them.
const COORDINATE_TOLERANCE = 1e-6;

function getAddressKey({name, address, city}) {
  return name && address && city
    ? [name, address, city]
        .map(text => normalizeText(text).toLowerCase().replace(/\s+/g, ' '))
        .join('\n')
    : null;
}

/**
 * Of the `buyers` at a row's address, one with another customer number is a
 * different buyer, and an empty cell (null) prefers one that has no number.
 */
function narrowByCode(buyers, buyerCode) {
  const buyersWithoutCode = buyers.filter(buyer => !buyer.buyerCode);
  if (buyerCode || (buyerCode === null && buyersWithoutCode.length > 0)) {
    return buyersWithoutCode;
  }
  return buyers;
}

function createMatcher() {
  const buyersById = new Map();
  const codeIndex = new RecordIndex();
  const addressIndex = new RecordIndex();

  function addRecord(buyer) {
    buyersById.set(buyer.id, buyer);
    if (!buyer.isDeleted) {
      codeIndex.add(getCodeKey(buyer.buyerCode), buyer);
      addressIndex.add(getAddressKey(buyer), buyer);
    }
  }

  function matchById(buyer, codeOwner) {
    if (buyer.isDeleted) {
      const message =
        'This buyer was deleted. Clear its Cratelane ID to add it again';
      return {problem: {field: 'id', message}};
    }
    if (codeOwner && codeOwner !== buyer) {
      const message = `Customer number belongs to ${codeOwner.name}`;
      return {record: buyer, problem: {field: 'buyerCode', message}};
    }
    return {record: buyer};
  }

  function matchByAddress(values) {
    const candidates = narrowByCode(
      addressIndex.list(getAddressKey(values)),
      values.buyerCode,
    );
    if (candidates.length > 1) {
      const message = `${candidates.length} buyers have this name, address and city. Export your buyers and edit that file`;
      return {problem: {field: 'name', message}};
    }
    return {record: candidates[0]};
  }

  /** An unknown id comes from another server's export, so it is passed over. */
  function matchRow(values) {
    const [codeOwner] = codeIndex.list(getCodeKey(values.buyerCode));
    if (buyersById.has(values.id)) {
      return matchById(buyersById.get(values.id), codeOwner);
    }
    return codeOwner ? {record: codeOwner} : matchByAddress(values);
  }

  return {addRecord, matchRow};
}

function findCoordinateProblem(buyer) {
  try {
    checkCoordinates(buyer);
    return null;
  } catch {
    if (buyer.lat === 0 && buyer.lng === 0) {
      return {
        field: 'lat',
        message: 'The location 0, 0 is not a real one. Leave both cells empty',
      };
    }
    return Number.isFinite(buyer.lat)
      ? {field: 'lng', message: 'Longitude is missing'}
      : {field: 'lat', message: 'Latitude is missing'};
  }
}

const validateFields = createValidator('buyers', NewBuyer);

function listProblems({id, ...values}, isNew) {
  return [
    ...validateFields(values, isNew),
    findCoordinateProblem(values),
  ].filter(Boolean);
}

function isLocationReplaced({lat, lng}, buyer) {
  if (!Number.isFinite(lat) || buyer?.isCaptured) {
    return false;
  }
  return (
    !Number.isFinite(buyer?.lat) ||
    Math.hypot(lat - buyer.lat, lng - buyer.lng) > COORDINATE_TOLERANCE
  );
}

function buildChanges({id, lat, lng, ...values}, buyer, {userId, importedAt}) {
  const changes = listChangedValues(values, buyer);
  if (isLocationReplaced({lat, lng}, buyer)) {
    Object.assign(
      changes,
      buildEnteredLocation({lat, lng}, userId, importedAt),
    );
  }
  return changes;
}

/** @type {import('./plan-import.js').ImportRules} */
export const BUYER_RULES = {
  identifyingFieldSets: [['name', 'address', 'city'], ['buyerCode'], ['id']],
  uniqueKeys: [
    {
      field: 'buyerCode',
      subject: 'Customer number',
      getKey: ({values}) => getCodeKey(values.buyerCode),
    },
    {
      field: 'name',
      subject: 'The same buyer',
      getKey: ({record, values}) =>
        record?.id ?? (values.buyerCode ? null : getAddressKey(values)),
    },
  ],
  createMatcher,
  listProblems,
  buildChanges,
};
