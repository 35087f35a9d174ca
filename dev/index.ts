import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { preventHiddenOverflowScroll } from './clip-overflow';
import { simulateLargeText } from './large-text';
import { createPreviewServices } from './preview-services';
import { readScenarios } from './scenarios';

const scenarios = readScenarios();
if (scenarios.has('large-text')) {
    simulateLargeText();
}
preventHiddenOverflowScroll();
registerApp(createPreviewServices(scenarios));
