import {createBuyer} from '../../src/modules/buyers/create-buyer.js';
import {setBuyerLocation} from '../../src/modules/buyers/set-buyer-location.js';
import {createProduct} from '../../src/modules/products/create-product.js';
import {readCsvRecords} from './read-csv-records.js';

const CAPTURES_PER_DAY = 6;
const CAPTURE_INTERVAL_MIN = 55;

function captureLocation(server, buyer, location, user) {
  const capturedAt = server.clock.now().toISOString();
  return setBuyerLocation(
    server,
    buyer.id,
    {...location, locationCapturedAt: capturedAt, sentAt: capturedAt},
    user,
  );
}

/** Inserts the buyers, whose locations `user` captures over ten days. */
export async function insertBuyers(server, user) {
  const buyers = [];
  for (const [index, record] of readCsvRecords('buyers.csv').entries()) {
    const {lat, lng, locationAccuracyM, ...fields} = record;
    server.clock.setTime(
      20 - Math.floor(index / CAPTURES_PER_DAY),
      '09:30',
      (index % CAPTURES_PER_DAY) * CAPTURE_INTERVAL_MIN,
    );
    const buyer = await createBuyer(server, fields, {createdBy: user.id});
    if (lat !== null) {
      await captureLocation(server, buyer, {lat, lng, locationAccuracyM}, user);
    }
    buyers.push({id: buyer.id, ...record});
  }
  return buyers;
}

export async function insertProducts(server, user) {
  const products = [];
  for (const record of readCsvRecords('products.csv')) {
    products.push(await createProduct(server, record, {createdBy: user.id}));
  }
  return products;
}
