export { Ocr as default } from '@/components/ocr/Ocr';
