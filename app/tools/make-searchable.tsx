export { MakeSearchable as default } from '@/components/ocr/MakeSearchable';
