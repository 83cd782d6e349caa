/** `permitted` is the member's answer to the prompt. With no `coords`, the phone gets no fix. */
export const phoneLocation = {};
const mockLocation = phoneLocation;

beforeEach(() => {
  Object.assign(phoneLocation, { permitted: false, coords: null });
});

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => ({
    granted: mockLocation.permitted,
  }),
  async getCurrentPositionAsync() {
    if (!mockLocation.coords) throw new Error('Location services are off.');
    return { coords: mockLocation.coords };
  },
}));

jest.mock('react-native-maps', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: View,
    Marker: (props) => createElement(View, { ...props, testID: 'marker' }),
  };
});
