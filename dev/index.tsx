import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DesktopFrame } from './src/frame/desktop-frame';
import { startApp } from './src/start-app';

const MIN_DESKTOP_WIDTH = 880;

if (window.innerWidth >= MIN_DESKTOP_WIDTH) registerRootComponent(DesktopFrame);
else void startApp();
