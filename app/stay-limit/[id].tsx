export { LimitScreen as default } from '@/components/stayLimits/LimitScreen';
