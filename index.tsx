import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createExpoServices } from '@/platform/expo/createExpoServices';

const services = createExpoServices(process.env.EXPO_PUBLIC_API_URL);

function App(): ReactElement {
  return <AppRoot services={services} />;
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(App);
