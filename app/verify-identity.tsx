export { VerifyIdentityFlow as default } from '@/components/identity/VerifyIdentityFlow';
