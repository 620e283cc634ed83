import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

/** Calls each listener that is still subscribed to React Native's mock of `AppState`. */
export async function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.lastCall)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
}

/** Has no effect under the iOS preset. */
export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
