import { router } from 'expo-router';

import type { ScanPage } from '@/domain/scan';
import type { ToolFormValues } from '@/domain/tools';

/** A screen that the app was restored on has nothing under it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** With the Library's search, a document opens on the line that matched it. */
export const openDocument = (id: string, search?: string) =>
  router.navigate({ pathname: '/document/[id]', params: search ? { id, search } : { id } });

export const openReading = (id: string) =>
  router.navigate({ pathname: '/text/[id]', params: { id } });

export const goHome = () => router.dismissTo('/');

export const openFolder = (id: string) => router.push({ pathname: '/folder/[id]', params: { id } });

/** With `startsAtOnce`, for a menu item that names the result, the form's button needs no tap. */
export const openToolForm = ({ route, documentIds, name }: ToolFormValues, startsAtOnce = false) =>
  router.navigate({
    pathname: route,
    params: {
      ...(documentIds.length > 0 && { ids: documentIds.join() }),
      // The router decodes a parameter once more than it encodes it.
      ...(name && { name: encodeURIComponent(name) }),
      ...(startsAtOnce && { start: 'now' }),
    },
  });

/** With a scan, the camera adds to it, or replaces the page to retake. */
export const openCamera = (params: { scan?: string; retake?: string } = {}) =>
  router.navigate({ pathname: '/scan/capture', params });

export const pageEditorOf = (id: string) => ({ pathname: '/scan/[id]', params: { id } });

export const openScanPage = (screen: 'crop' | 'close-up', { id, sessionId }: ScanPage) =>
  router.navigate({ pathname: `/scan/[id]/${screen}`, params: { id: sessionId, page: id } });
