export { StayLimitsScreen as default } from '@/components/stayLimits/StayLimitsScreen';
