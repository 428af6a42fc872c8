export { LicenceList as default } from '@/components/licences/LicenceList';
