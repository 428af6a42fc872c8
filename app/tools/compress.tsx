export { Compress as default } from '@/components/tools/Compress';
