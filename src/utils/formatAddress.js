export function formatAddress({address, city}) {
  return `${address}, ${city}`;
}
