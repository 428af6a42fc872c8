export { Merge as default } from '@/components/tools/Merge';
