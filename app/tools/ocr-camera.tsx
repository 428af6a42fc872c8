export { OcrCamera as default } from '@/components/ocr/OcrCamera';
