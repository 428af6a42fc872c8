export { BackToHome as default } from '@/components/shell/BackToHome';
