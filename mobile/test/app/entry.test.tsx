import { render, screen } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

// Runs the real device services over jest-expo's mocks of the native modules, and fills their gaps.
Object.assign(globalThis.expo.modules, {
  ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {} },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

test('the production entry boots to the welcome screen', async () => {
  // Sentry starts an interval on import, which would keep Jest from exiting.
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.pairakeet.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const App = getRootComponent();
  render(<App />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
