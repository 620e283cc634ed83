import { captureState } from './support/captureState';
import { openApp } from '../browser/support';
import { openErrorScreen } from '../browser/support/errorScreen';
import { openSettingsWithBanner } from '../browser/support/settings';

captureState('shell-unknown-route', (page) => openApp(page, {}, '/unknown'));

captureState('shell-error', openErrorScreen);

captureState('shell-notice', openSettingsWithBanner);
