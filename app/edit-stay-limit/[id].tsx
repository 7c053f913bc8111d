export { EditLimitScreen as default } from '@/components/stayLimits/EditLimitScreen';
