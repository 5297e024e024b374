/** The screens of the order form's own stack. */
export const ORDER_STEPS = {
  fields: 'OrderFields',
  buyerPicker: 'OrderBuyerPicker',
  productPicker: 'OrderProductPicker',
};
