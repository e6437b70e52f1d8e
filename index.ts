import { registerApp } from './src/registerApp';
import { createExpoServices } from './src/services/createExpoServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://'))
  throw new Error(`EXPO_PUBLIC_API_URL must be an https address, received ${apiUrl}`);

registerApp(createExpoServices(apiUrl));
