import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Services } from '@/services/openServices';

import { follow } from './follow';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export const followSettings = ({ changes, settings }: Services) =>
  follow(changes, 'settings', settings.read, (latest) => useSettings.setState(latest));
