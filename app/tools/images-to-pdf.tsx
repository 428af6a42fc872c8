export { ImagesToPdf as default } from '@/components/tools/ImagesToPdf';
