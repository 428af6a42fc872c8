export { Recycler as default } from '@/components/recycler/Recycler';
