// The bottom sheet's own input throws in a browser, which has no keyboard for it to make room for.
export { TextInput as SheetInput } from 'react-native';
