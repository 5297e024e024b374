export function createUserResource(http) {
  return {};
}
