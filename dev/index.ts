import '@expo/metro-runtime';
// This must load before Unistyles does.
import './media-queries';

import { registerApp } from '@/register-app';

import { simulateLargeText } from './large-text';
import { simulateNativeBehaviour } from './native-behaviour';
import { createPreviewServices } from './preview-services';
import { readScenarios } from './scenarios';

const scenarios = readScenarios();
if (scenarios.has('large-text')) {
    simulateLargeText();
}
simulateNativeBehaviour();
registerApp(createPreviewServices(scenarios));
