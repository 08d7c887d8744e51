import { startApp } from '@/start';
import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { createLocalNotifier } from './local-notifier';

// A phone reaches the dev server on the host that it loaded this bundle from.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];

startApp({
  notifier: createLocalNotifier(),
  presetServerUrl:
    bundlerHost && `http://${bundlerHost}:${Constants.expoConfig?.extra?.serverPort}`,
});
