import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { startApp } from './src/start';

startApp({ presetServerUrl: Constants.expoConfig?.extra?.serverUrl });
