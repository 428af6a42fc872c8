export { Signatures as default } from '@/components/signatures/Signatures';
