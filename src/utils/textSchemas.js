import * as z from 'zod';

import {strings} from '../constants/strings';

const {forms} = strings.common;

// The server cannot store NUL or a lone surrogate.
const STORABLE_TEXT = /^[^\0\p{Cs}]*$/u;

/** A zod schema for trimmed text that may be empty. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine(text => [...text].length <= maxLength, forms.tooLong(maxLength))
    .regex(STORABLE_TEXT, forms.invalidCharacter);
}

export function createRequiredTextSchema(maxLength, message = forms.required) {
  return createTextSchema(maxLength).min(1, message);
}
