export { Convert as default } from '@/components/tools/Convert';
