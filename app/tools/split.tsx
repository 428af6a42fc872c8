export { Split as default } from '@/components/tools/Split';
