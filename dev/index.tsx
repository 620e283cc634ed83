import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';
import type { Services } from '@/services/Services';

const services = {} as Services;

registerRootComponent(() => <AppRoot services={services} />);
