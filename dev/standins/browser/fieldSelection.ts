/** React Native's fields have `setSelection`, which react-native-web leaves out. */
export function letFieldsSetSelection() {
  const field = HTMLTextAreaElement.prototype;
  Object.assign(field, { setSelection: field.setSelectionRange });
}
