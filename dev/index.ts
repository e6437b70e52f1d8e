import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp';

// Each branch is required on demand, because the phone's modules fail to load in a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
  const {
    createBrowserServices,
  }: typeof import('./browser/createBrowserServices') = require('./browser/createBrowserServices');
  registerApp(createBrowserServices(process.env.EXPO_PUBLIC_API_URL ?? window.location.origin));
} else {
  const {
    createExpoServices,
  }: typeof import('../src/services/createExpoServices') = require('../src/services/createExpoServices');
  registerApp(createExpoServices(process.env.EXPO_PUBLIC_API_URL as string));
}
