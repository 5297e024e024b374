// The names come from the code, never from a request, so the caches stay small.
function memoizeConversion(convertName) {
  const resultsByName = new Map();
  return name => {
    if (!resultsByName.has(name)) {
      resultsByName.set(name, convertName(name));
    }
    return resultsByName.get(name);
  };
}

export const toCamelCase = memoizeConversion(columnName =>
  columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
);

export const toSnakeCase = memoizeConversion(key =>
  key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);
