export { NameForm as default } from '@/components/account/NameForm';
