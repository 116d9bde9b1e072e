import { registerRootComponent } from 'expo';
import App from '../App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createLocalAds } from './localAds';
import { createSampleStorage } from './sampleStorage';

const device = createDeviceServices();

const services = {
  ...device,
  ads: createLocalAds(),
  storage: process.env.EXPO_PUBLIC_SAMPLE_CANDIDATE ? createSampleStorage(device) : device.storage,
};

registerRootComponent(() => <App services={services} />);
