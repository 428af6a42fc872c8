export { SettingsList as default } from '@/components/settings/SettingsList';
