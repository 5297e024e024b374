const MAX_HEADER_LENGTH = 100;

/** Ignores case, accents, punctuation and a bracketed suffix such as "(USD)". */
export function normalizeHeader(text) {
  return text
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=\S)\s*[([].*[)\]]\W*$/, '')
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

function parseHeaderList(text) {
  return new Set(text?.split(',').map(normalizeHeader));
}

/**
 * `label` names the field in messages and in an export's header. `headers` are
 * its other common column names. One of `secondaryHeaders` matches only when no
 * column has a primary name: "Description" is the name unless "Name" is present.
 */
function defineField(label, type, headers, secondaryHeaders) {
  return {
    label,
    type,
    headers: parseHeaderList(`${label}, ${headers}`),
    secondaryHeaders: parseHeaderList(secondaryHeaders),
  };
}

const BUYER_FIELDS = {
  buyerCode: defineField(
    'Customer number',
    'code',
    `customer no, customer nr, customer #, customer id, customer code, customer ref, cust no, cust id,
     client number, client no, client id, client code, buyer number, buyer no, buyer code`,
    'account number, account no, account #, account id, account code, acct no, code',
  ),
  name: defineField(
    'Name',
    'text',
    `buyer name, customer name, client name, store name, shop name, business name, company name,
     account name, outlet name, company, business`,
    'buyer, customer, client, store, shop, outlet',
  ),
  address: defineField(
    'Address',
    'text',
    `street, street address, address 1, address line 1, address line #1, addr, delivery address,
     shipping address, ship to address`,
  ),
  city: defineField(
    'City',
    'text',
    'town, city town, town city, delivery city, shipping city',
    'locality, municipality, suburb, village',
  ),
  contactName: defineField(
    'Contact',
    'text',
    'contact name, contact person, primary contact',
    'attn, attention',
  ),
  phone: defineField(
    'Phone',
    'code',
    `phone number, phone no, phone #, tel, tel no, telephone, telephone number, contact phone,
     contact number, main phone`,
    'mobile, mobile number, mobile phone, cell, cell phone',
  ),
  notes: defineField(
    'Notes',
    'text',
    'note, delivery notes, delivery instructions',
    'comment, comments, remarks, memo',
  ),
  lat: defineField('Latitude', 'coordinate', 'lat, gps lat, gps latitude'),
  lng: defineField(
    'Longitude',
    'coordinate',
    'lng, lon, long, gps lng, gps lon, gps longitude',
  ),
  id: defineField('Cratelane ID', 'uuid', 'cratelane buyer id'),
};

const PRODUCT_FIELDS = {
  productCode: defineField(
    'Product ID',
    'code',
    `sku, product code, product number, product no, product #, item code, item id, item number,
     item no, item #, article number, article no, stock code, part number, part no`,
    'id, code, ref, reference',
  ),
  name: defineField(
    'Name',
    'text',
    'product name, item name, article name',
    'product, item, article, title, description, product description, item description',
  ),
  unit: defineField(
    'Unit',
    'text',
    'uom, unit of measure, unit of measurement, sales unit, sold by, sold as',
    'units, pack, pack size, packaging',
  ),
  priceCents: defineField(
    'Unit price',
    'price',
    'price, price per unit, price each, sales price, selling price, list price, wholesale price, net price',
    'rate',
  ),
};

/** The importable fields of each resource, in the order of an export's columns. */
export const RESOURCE_FIELDS = {buyers: BUYER_FIELDS, products: PRODUCT_FIELDS};
