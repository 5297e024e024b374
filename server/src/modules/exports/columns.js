import {RESOURCE_FIELDS} from '../imports/fields.js';

/**
 * @typedef {{key: string, label: string, type: 'text' | 'code' | 'uuid' | 'coordinate' |
 *   'price' | 'integer' | 'date' | 'boolean'}} ExportColumn
 */

function listImportedColumns(resource) {
  return Object.entries(RESOURCE_FIELDS[resource]).map(
    ([key, {label, type}]) => ({key, label, type}),
  );
}

/** @type {Record<string, ExportColumn[]>} */
export const EXPORT_COLUMNS = {
  buyers: listImportedColumns('buyers'),
  products: [
    ...listImportedColumns('products'),
    {key: 'active', label: 'Active', type: 'boolean'},
  ],
  orders: [
    {key: 'orderNumber', label: 'Order number', type: 'integer'},
    {key: 'orderDate', label: 'Order date', type: 'date'},
    {key: 'deliveryDate', label: 'Delivery date', type: 'date'},
    {key: 'buyerCode', label: 'Customer number', type: 'code'},
    {key: 'buyerName', label: 'Buyer', type: 'text'},
    {key: 'driverName', label: 'Driver', type: 'text'},
    {key: 'productCode', label: 'Product ID', type: 'code'},
    {key: 'productName', label: 'Product', type: 'text'},
    {key: 'unit', label: 'Unit', type: 'code'},
    {key: 'quantity', label: 'Quantity', type: 'integer'},
    {key: 'unitPriceCents', label: 'Unit price', type: 'price'},
    {key: 'lineCents', label: 'Amount', type: 'price'},
  ],
};
