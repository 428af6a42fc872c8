import { router } from 'expo-router';

import type { ScanPage } from '@/domain/scan';

/** A screen that the app was restored on has nothing under it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** With the Library's search, a PDF opens on the line that matched it. */
export const openDocument = (id: string, search?: string) =>
  router.navigate({ pathname: '/document/[id]', params: search ? { id, search } : { id } });

export const openReading = (id: string) =>
  router.navigate({ pathname: '/text/[id]', params: { id } });

export const goHome = () => router.dismissTo('/');

export const openFolder = (id: string) => router.push({ pathname: '/folder/[id]', params: { id } });

/** With a scan, the camera adds to it, or replaces the page to retake. */
export const openCamera = (params: { scan?: string; retake?: string } = {}) =>
  router.navigate({ pathname: '/scan/capture', params });

export const pageEditorOf = (id: string) => ({ pathname: '/scan/[id]', params: { id } });

export const openScanPage = (screen: 'crop' | 'close-up', { id, sessionId }: ScanPage) =>
  router.navigate({ pathname: `/scan/[id]/${screen}`, params: { id: sessionId, page: id } });
