import { router } from 'expo-router';

/** A screen that the app was restored on has nothing under it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const openDocument = (id: string) =>
  router.push({ pathname: '/document/[id]', params: { id } });

export const goHome = () => router.dismissTo('/');

export const openFolder = (id: string) => router.push({ pathname: '/folder/[id]', params: { id } });

/** With a scan, the camera adds to it, or replaces the page to retake. */
export const openCamera = (params: { scan?: string; retake?: string } = {}) =>
  router.navigate({ pathname: '/scan/capture', params });

export const pageEditorOf = (id: string) => ({ pathname: '/scan/[id]', params: { id } });

export const openCrop = (id: string, page: string) =>
  router.navigate({ pathname: '/scan/[id]/crop', params: { id, page } });
