import {format, parseISO, setHours} from 'date-fns';

// Native pickers exchange instants, and show them in the device's time zone.
// Both conversions use local fields, because UTC fields can be a day off.

/** Returns local noon, which no daylight saving transition skips. */
export const toPickerDate = dateText => setHours(parseISO(dateText), 12);

export const toDateText = pickerDate => format(pickerDate, 'yyyy-MM-dd');
