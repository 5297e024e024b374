export function ChoosePasswordScreen() {
  return null;
}
