import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';

import { DeviceFrame } from './DeviceFrame';
import { watchMailbox } from './mailbox';
import { NotificationBanner } from './NotificationBanner';
import { createPreviewServices } from './services/createPreviewServices';
import { previewSettings } from './settings';
import { TestLoginBar } from './TestLogins';

const MIN_FRAMED_WINDOW_WIDTH = 720;

const services = createPreviewServices();
const showsTools = previewSettings.showsTools && window.top === window;

// The frame loads this same page in a phone-sized iframe, where the app fills the window.
function Preview(): ReactElement {
  if (showsTools && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    return <DeviceFrame />;
  }

  return (
    <>
      {showsTools && <TestLoginBar />}
      <AppRoot services={services} />
      <NotificationBanner />
    </>
  );
}

if (previewSettings.showsTools) {
  watchMailbox();
}

registerRootComponent(Preview);
